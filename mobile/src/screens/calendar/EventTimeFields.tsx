import type { EventFields } from '@porchlight/domain/calendar/event';
import { lengthOf } from '@porchlight/domain/calendar/occurrences';
import { addDays, dayOf, dayOfWall, isoInstant, momentOn, timeOf, type Day } from '@porchlight/domain/time/moments';
import { followStart } from '@porchlight/domain/time/repeatChanges';
import { DAY, type Zone } from '@porchlight/domain/time/zones';
import { useState, type ReactNode } from 'react';
import { Rows } from '../../components/Card';
import { DateField, TimeField } from '../../components/DateField';
import { Columns } from '../../components/layout';
import { SwitchRow } from '../../components/SwitchRow';
import { useDates } from '../../state/dates';

type Timing = Pick<EventFields, 'allDay' | 'startAt' | 'endAt' | 'rrule' | 'isBirthday'>;

interface Props {
  value: Timing;
  errors: Partial<Record<keyof Timing, string>>;
  onChange(changes: Partial<Timing>): void;
}

/** Moving the start takes the end and the repeat along. */
export function startingOn(day: Day, time: string | null, value: Timing, zone: Zone): Partial<Timing> {
  const startAt = momentOn(day, time, zone);
  const end = Date.parse(startAt) + Math.max(value.allDay ? DAY : 0, lengthOf(value));
  return {
    startAt,
    endAt: value.allDay ? dayOfWall(end) : isoInstant(end),
    rrule: value.rrule && followStart(value.rrule, dayOf(value.startAt, zone), day),
  };
}

export function EventTimeFields({ value, errors, onChange }: Props): ReactNode {
  const { zone } = useDates();
  const { allDay, startAt, endAt, rrule, isBirthday } = value;
  // Kept while "All day" is on, so that turning it off again gives the times back.
  const [setAside, putAside] = useState<[string, string]>(['09:00', '10:00']);
  // And the same while "Birthday" is on.
  const [usual, setUsual] = useState({ allDay, rrule });
  const [startTime, endTime] = [timeOf(startAt, zone), timeOf(endAt, zone)];
  const firstDay = dayOf(startAt, zone);
  const lastDay = allDay ? addDays(endAt, -1) : dayOf(endAt, zone);
  const [isEndDayFixed, fixEndDay] = useState(lastDay > firstDay && lengthOf(value) >= DAY);

  const moveStart = (day: Day, time: string | null): void => onChange(startingOn(day, time, value, zone));

  /** Unless a later day was chosen, an end time is the next such time after the start. */
  function setEndTime(time: string): void {
    const nearestDay = momentOn(firstDay, time, zone) < startAt ? addDays(firstDay, 1) : firstDay;
    onChange({ endAt: momentOn(isEndDayFixed ? lastDay : nearestDay, time, zone) });
  }

  function setEndDay(day: Day): void {
    fixEndDay(day !== firstDay);
    onChange({ endAt: allDay ? addDays(day, 1) : momentOn(day, endTime, zone) });
  }

  function setAllDay(isOn: boolean): void {
    if (startTime && endTime) putAside([startTime, endTime]);
    const lastTouched = allDay ? lastDay : dayOf(Math.max(Date.parse(startAt), Date.parse(endAt) - 1), zone);
    if (isOn) onChange({ allDay: true, startAt: firstDay, endAt: addDays(lastTouched, 1) });
    else
      onChange({
        allDay: false,
        startAt: momentOn(firstDay, setAside[0], zone),
        endAt: momentOn(lastDay, setAside[1], zone),
      });
  }

  function setBirthday(isOn: boolean): void {
    if (isOn) setUsual({ allDay, rrule });
    if (allDay !== (isOn || usual.allDay)) setAllDay(!allDay);
    onChange({ isBirthday: isOn, rrule: isOn ? 'FREQ=YEARLY' : usual.rrule });
  }

  const endError =
    errors.endAt ?? (lastDay < firstDay || endAt < startAt ? 'The end can’t be before the start.' : undefined);
  const starts = (
    <DateField
      label={isBirthday ? 'Date' : 'Starts'}
      value={firstDay}
      error={errors.startAt}
      onChange={(day) => moveStart(day, startTime)}
    />
  );
  const ends = <DateField label="Ends" value={lastDay} error={endError} onChange={setEndDay} />;
  return (
    <>
      {allDay ? (
        <Columns>
          {starts}
          {!isBirthday && ends}
        </Columns>
      ) : (
        <>
          <Columns>
            {starts}
            <TimeField label="Start time" value={startTime} onChange={(time) => moveStart(firstDay, time)} />
          </Columns>
          <Columns>
            {ends}
            <TimeField label="End time" value={endTime} onChange={setEndTime} />
          </Columns>
        </>
      )}
      <Rows>
        <SwitchRow icon="sunny-outline" title="All day" value={allDay} onChange={setAllDay} />
        <SwitchRow
          icon="gift-outline"
          title="Birthday"
          label="Birthday"
          detail={isBirthday && 'Every year, in the birthday colour'}
          value={isBirthday}
          onChange={setBirthday}
        />
      </Rows>
    </>
  );
}
