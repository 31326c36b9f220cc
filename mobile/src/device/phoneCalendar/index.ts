import { refusal } from '@porchlight/domain/core/refusal';
import { addDays, dayOf, instantOf, isDay, isoInstant } from '@porchlight/domain/time/moments';
import { UTC, zoneNamed, type Zone } from '@porchlight/domain/time/zones';
import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  EventAccessLevel,
  EventStatus,
  ExpoCalendar,
  getCalendarPermissions,
  getCalendars,
  requestCalendarPermissions,
  SourceType,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Linking, Platform } from 'react-native';
import { HUES } from '../../theme/palette';
import { region } from '../region';
import type { FoundEvent, PhoneCalendar } from './port';

/** iOS lets us know our calendar only by its title, so it is one that nobody would give their own. */
const OUR_TITLE = 'Porchlight (synced)';
const OUR_ACCOUNT = 'Porchlight';
const isAndroid = Platform.OS === 'android';

const nowhereToAdd = refusal(
  409,
  'no_calendar_account',
  'This phone has nowhere to add our calendar. Switch on Calendars in its iCloud settings.',
);

/** A whole day runs from midnight in UTC on Android, and from the phone's own midnight on iOS. */
const zoneOfDates = (timeZone: string): Zone => (isAndroid ? UTC : zoneNamed(timeZone));

function asFound(event: ExpoCalendarEvent, zone: Zone): FoundEvent {
  const { title, location, notes, allDay, accessLevel } = event;
  const start = new Date(event.startDate).getTime();
  const end = Math.max(start, new Date(event.endDate).getTime());
  return {
    // Whatever the types say, both platforms give null for text that is missing.
    title: title ?? '',
    location: location ?? '',
    notes: notes ?? '',
    startAt: allDay ? dayOf(start, zone) : isoInstant(start),
    endAt: allDay ? addDays(dayOf(Math.max(start, end - 1), zone), 1) : isoInstant(end),
    isPrivate: accessLevel === EventAccessLevel.PRIVATE || accessLevel === EventAccessLevel.CONFIDENTIAL,
    remove: () => event.delete(),
  };
}

/** iOS hides the phone's own account once iCloud is on. Any other could be an employer's, so none is used. */
async function appleSourceId(): Promise<string> {
  const sources = (await getCalendars(EntityTypes.EVENT)).map(({ source }) => source);
  const source =
    sources.find(({ type }) => type === SourceType.LOCAL) ??
    sources.find(({ type, name }) => type === SourceType.CALDAV && name === 'iCloud');
  if (!source?.id) throw nowhereToAdd();
  return source.id;
}

const ANDROID_ACCOUNT = {
  source: { isLocalAccount: true, name: OUR_ACCOUNT, type: SourceType.LOCAL },
  name: OUR_ACCOUNT,
  ownerAccount: OUR_ACCOUNT,
  accessLevel: CalendarAccessLevel.OWNER,
};

export const phoneCalendar: PhoneCalendar = {
  hasAccess: async () => (await getCalendarPermissions()).granted,
  askAccess: async () => (await requestCalendarPermissions()).granted,
  openSettings: () => Linking.openSettings(),

  async list() {
    // Without a type, iOS wants leave to read reminders as well.
    return (await getCalendars(EntityTypes.EVENT)).map(({ id, title, source, isVisible }) => ({
      id,
      account: source?.name ?? '',
      name: title ?? '',
      isOurs: isAndroid ? source?.name === OUR_ACCOUNT : title === OUR_TITLE,
      isHidden: isVisible === false,
    }));
  },

  async read(calendarId, { from, to }) {
    const zone = zoneOfDates(region().timeZone);
    const events = await (await ExpoCalendar.get(calendarId)).listEvents(new Date(from), new Date(to));
    return events.filter(({ status }) => status !== EventStatus.CANCELED).map((event) => asFound(event, zone));
  },

  async addOurCalendar() {
    const home = isAndroid ? ANDROID_ACCOUNT : { sourceId: await appleSourceId(), entityType: EntityTypes.EVENT };
    return (await createCalendar({ title: OUR_TITLE, color: HUES.porch.light.strong, ...home })).id;
  },

  async addEvent(calendarId, { title, location, notes, startAt, endAt }) {
    const { timeZone } = region();
    const [allDay, zone] = [isDay(startAt), zoneOfDates(timeZone)];
    // iOS ends a whole day at its last second, and Android at the midnight after.
    const shortfall = allDay && !isAndroid ? 1000 : 0;
    const calendar = await ExpoCalendar.get(calendarId);
    await calendar.createEvent({
      title,
      location,
      notes,
      allDay,
      startDate: new Date(instantOf(startAt, zone)),
      endDate: new Date(instantOf(endAt, zone) - shortfall),
      timeZone: allDay && isAndroid ? 'UTC' : timeZone,
      // Porchlight sends the reminders.
      alarms: [],
    });
  },

  removeCalendar: async (calendarId) => (await ExpoCalendar.get(calendarId)).delete(),
};
