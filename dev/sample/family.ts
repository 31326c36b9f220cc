import { addDays, dayOf, momentOn, weekdayOf, type Moment } from '@porchlight/domain/time/moments';
import { zoneNamed } from '@porchlight/domain/time/zones';
import { ApiUser } from '../apiUser';

export const SAMPLE_PASSWORD = 'lantern-lane';

export const SAMPLE_LOGINS = {
  priya: { name: 'Priya', email: 'priya@porchlight.test', role: 'administrator' },
  dan: { name: 'Dan', email: 'dan@porchlight.test', role: 'member' },
  nell: { name: 'Nell', email: 'nell@porchlight.test', role: 'child' },
  arlo: { name: 'Arlo', email: 'arlo@porchlight.test', role: 'child' },
};

/** The sample household's people, and dates counted from today. */
export interface SampleFamily extends Record<keyof typeof SAMPLE_LOGINS, ApiUser> {
  /** So many days from today, at a time or as a date. */
  on(days: number, time?: string): Moment;
  /** The days from today to a weekday of this week. Monday is 0. */
  toWeekday(weekday: number): number;
}

export async function gatherFamily(origin: string, now: number, timeZone: string): Promise<SampleFamily> {
  const signUp = ({ name, email }: { name: string; email: string }): Promise<ApiUser> =>
    new ApiUser(origin).signUp(name, email, SAMPLE_PASSWORD);
  const priya = await (await signUp(SAMPLE_LOGINS.priya)).found('Lantern Lane', timeZone);
  const zone = zoneNamed(timeZone);
  const today = dayOf(now, zone);
  return {
    priya,
    dan: await (await signUp(SAMPLE_LOGINS.dan)).join(priya),
    nell: await (await signUp(SAMPLE_LOGINS.nell)).join(priya, 'child'),
    arlo: await (await signUp(SAMPLE_LOGINS.arlo)).join(priya, 'child'),
    on: (days, time) => momentOn(addDays(today, days), time ?? null, zone),
    toWeekday: (weekday) => weekday - weekdayOf(Date.parse(today)),
  };
}
