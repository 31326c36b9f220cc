import { eventActions } from '@porchlight/domain/calendar/actions';
import { eventFields, events, isPartOfSeries, type EventFields } from '@porchlight/domain/calendar/event';
import type { Occurrence } from '@porchlight/domain/calendar/occurrences';
import type { Scope } from '@porchlight/domain/calendar/seriesEdits';
import { invalid } from '@porchlight/domain/core/refusal';
import { shorten } from '@porchlight/domain/core/text';
import { addDays, dayOf, daysBetween, timeOf, type Day } from '@porchlight/domain/time/moments';
import { followStart } from '@porchlight/domain/time/repeatChanges';
import type { ReactNode } from 'react';
import { ask } from '../../components/ask';
import { Rows } from '../../components/Card';
import { ColourPicker } from '../../components/ColourPicker';
import { EditorPage } from '../../components/EditorPage';
import { Field } from '../../components/Field';
import { ReminderPicker } from '../../components/ReminderPicker';
import { RepeatPicker } from '../../components/RepeatPicker';
import type { Option } from '../../components/Segments';
import { TitleField } from '../../components/TitleField';
import { toast } from '../../components/toast';
import { VisibilityPicker } from '../../components/VisibilityPicker';
import { useAct, useSubmit } from '../../state/actions';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useRecord } from '../../state/records';
import { useForm } from '../../state/useForm';
import { EVENT_COLOURS } from '../../theme/palette';
import { EventTimeFields, startingOn } from './EventTimeFields';
import { RemindedPicker } from './RemindedPicker';

const SCOPES: Option<Scope>[] = [
  { value: 'this', label: 'This one' },
  { value: 'following', label: 'This and following' },
  { value: 'all', label: 'All of them' },
];

function useSave(
  occurrence?: Occurrence,
): (values: EventFields, changes: Partial<EventFields>, initial: EventFields) => Promise<unknown> {
  const submit = useSubmit();
  const dates = useDates();
  const { zone } = dates;
  return async (values, changed, initial) => {
    const { allDay, startAt, endAt } = values;
    if (allDay && endAt <= startAt) throw invalid('endAt', 'The end can’t be before the start.');
    if (!occurrence) {
      await submit(eventActions.create, values);
      return toast(`Event added · ${dates.dayAndTime(startAt)}`);
    }
    if (Object.keys(changed).length === 0) return true;
    const { event, start } = occurrence;
    // The times travel together, since half of one person's and half of another's may make no sense.
    const changes = (changed.startAt ?? changed.endAt) ? { ...changed, allDay, startAt, endAt } : changed;
    if (!isPartOfSeries(event)) return submit(eventActions.edit, event.id, changes);

    const followed = initial.rrule && followStart(initial.rrule, dayOf(initial.startAt, zone), dayOf(startAt, zone));
    const hasNewRule = values.rrule !== followed && values.rrule !== initial.rrule;
    const scope =
      values.isBirthday && initial.isBirthday
        ? 'all'
        : await ask({ title: 'Change which events?', answers: SCOPES.slice(hasNewRule ? 1 : 0) });
    if (!scope) return false;
    return submit(eventActions.editOccurrence, event.id, {
      start,
      scope,
      changes: { ...changes, rrule: hasNewRule ? values.rrule : undefined },
    });
  };
}

function useDelete(): (occurrence: Occurrence) => Promise<unknown> {
  const act = useAct();
  return async ({ event, start }) => {
    if (isPartOfSeries(event)) {
      const scope = await ask({
        title: 'Delete which events?',
        message: `“${event.title}” repeats.`,
        answers: SCOPES,
        isDestructive: true,
      });
      return scope && act(eventActions.cancelOccurrence, event.id, { start, scope });
    }
    const result = await act(eventActions.delete, event.id);
    if (result === null)
      toast(`Deleted: ${shorten(event.title, 40)}`, {
        label: 'Undo',
        onPress: () => act(eventActions.create, { ...eventFields.parse(event), id: event.id }),
      });
    return result;
  };
}

export function EventEditor({ fields, occurrence }: { fields: EventFields; occurrence?: Occurrence }): ReactNode {
  const { me } = useHousehold();
  const { zone } = useDates();
  const series = useRecord(events, occurrence?.event.seriesId);
  const remove = useDelete();
  const form = useForm(
    { ...fields, rrule: series?.rrule ?? fields.rrule, location: fields.location ?? '', notes: fields.notes ?? '' },
    useSave(occurrence),
  );
  const { allDay, startAt, isBirthday, visibility, reminders } = form.values;
  // One Tuesday that was moved to a Friday still repeats "every Tuesday".
  const daysOff = daysBetween(
    dayOf(occurrence?.event.recurrenceId ?? fields.startAt, zone),
    dayOf(fields.startAt, zone),
  );
  function startOn(day: Day): void {
    if (daysOff === 0) form.set(startingOn(day, timeOf(startAt, zone), form.values, zone));
  }
  return (
    <EditorPage
      title={occurrence ? 'Edit event' : 'New event'}
      form={form}
      exits={[occurrence && { label: 'Delete event', run: () => remove(occurrence) }]}
    >
      <TitleField label="Title" placeholder="What’s happening?" autoFocus={!occurrence} {...form.bind('title')} />
      <EventTimeFields value={form.values} errors={form.errors} onChange={form.set} />
      <Rows>
        {!isBirthday && (
          <RepeatPicker
            start={addDays(dayOf(startAt, zone), -daysOff)}
            onStartChange={startOn}
            {...form.bind('rrule')}
          />
        )}
        <ReminderPicker isDateOnly={allDay} {...form.bind('reminders')} />
      </Rows>
      {(!occurrence || occurrence.event.ownerId === me.id) && <VisibilityPicker {...form.bind('visibility')} />}
      {visibility === 'shared' && reminders.length > 0 && <RemindedPicker {...form.bind('remindOnly')} />}
      {!isBirthday && <ColourPicker colours={EVENT_COLOURS} {...form.bind('colour')} />}
      <Field label="Place" icon="location-outline" {...form.bind('location')} />
      <Field label="Notes" multiline {...form.bind('notes')} />
    </EditorPage>
  );
}
