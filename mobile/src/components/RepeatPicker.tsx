import { counted } from '@porchlight/domain/core/text';
import { addDays, dayOfWall, weekdayOf, type Day } from '@porchlight/domain/time/moments';
import { untilWall } from '@porchlight/domain/time/recurrence';
import { firstDayOfRepeat } from '@porchlight/domain/time/repeatChanges';
import {
  ordinal,
  positionsOf,
  positionWords,
  repeatInFull,
  unitOf,
  weekdayName,
} from '@porchlight/domain/time/repeatWords';
import { parseRule, ruleText, untilText, withoutEnd, type Frequency, type Rule } from '@porchlight/domain/time/rule';
import type { Zone } from '@porchlight/domain/time/zones';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDates } from '../state/dates';
import { useFieldChecks } from '../state/fieldChecks';
import type { FieldBinding } from '../state/useForm';
import { useIsCramped } from '../theme/useIsCramped';
import { Button } from './Button';
import { Rows } from './Card';
import { Chip } from './Chip';
import { ChipPicker } from './ChipPicker';
import { DateField } from './DateField';
import { Facts } from './Facts';
import { Labelled } from './Labelled';
import { layout } from './layout';
import { ChoiceRow, Row } from './Row';
import { Segments, type Option } from './Segments';
import { Sheet } from './Sheet';
import { Stepper } from './Stepper';

const FREQUENCIES: Option<Frequency | null>[] = [
  { value: null, label: 'Never' },
  { value: 'DAILY', label: 'Daily' },
  { value: 'WEEKLY', label: 'Weekly' },
  { value: 'MONTHLY', label: 'Monthly' },
  { value: 'YEARLY', label: 'Yearly' },
];

const ENDINGS = [
  { value: 'never', label: 'No end' },
  { value: 'date', label: 'On a date' },
  { value: 'count', label: 'After…' },
] as const;

/** In characters. A longer repeat goes under the row's title. */
const LONGEST_BESIDE = 20;

interface PartProps {
  rule: Rule;
  start: Day;
  onChange(rule: Rule): void;
}

function Weekdays({ rule, start, onChange }: PartProps): ReactNode {
  const { firstWeekday } = useDates().region;
  const chosen = rule.BYDAY?.map((day) => day.weekday) ?? [weekdayOf(Date.parse(start))];
  function toggle(weekday: number): void {
    const days = chosen.includes(weekday) ? chosen.filter((other) => other !== weekday) : [...chosen, weekday];
    if (days.length > 0) onChange({ ...rule, BYDAY: days.sort().map((day) => ({ weekday: day })) });
  }
  return (
    <View role="group" aria-label="On these days" style={[layout.inline, layout.spread]}>
      {Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7).map((weekday) => (
        <Chip
          key={weekday}
          isRound
          label={weekdayName(weekday, 'short').slice(0, 2)}
          spokenLabel={weekdayName(weekday)}
          isChosen={chosen.includes(weekday)}
          onPress={() => toggle(weekday)}
        />
      ))}
    </View>
  );
}

function DayOfMonth({ rule, start, onChange }: PartProps): ReactNode {
  const choose = (BYDAY: Rule['BYDAY']): void =>
    onChange({ ...rule, BYDAY, BYMONTHDAY: undefined, BYSETPOS: undefined });
  return (
    <Rows>
      <ChoiceRow
        title={`On the ${ordinal(Number(start.slice(8)))}`}
        isChosen={!rule.BYDAY}
        onPress={() => choose(undefined)}
      />
      {positionsOf(start).map((position) => (
        <ChoiceRow
          key={position.nth}
          title={`On the ${positionWords(position)}`}
          isChosen={rule.BYDAY?.[0]?.nth === position.nth}
          onPress={() => choose([position])}
        />
      ))}
    </Rows>
  );
}

const lastDayOf = (rule: Rule, zone: Zone): Day | undefined => rule.UNTIL && dayOfWall(untilWall({ rule, zone }));

function Ending({ rule, start, onChange }: PartProps): ReactNode {
  const until = (day: Day): Partial<Rule> => ({ UNTIL: untilText(day) });
  const defaults = { never: {}, date: until(addDays(start, 90)), count: { COUNT: 5 } };
  const lastDay = lastDayOf(rule, useDates().zone);
  return (
    <>
      <Labelled label="Ends">
        <Segments<keyof typeof defaults>
          label="Ends"
          options={ENDINGS}
          value={rule.COUNT ? 'count' : lastDay ? 'date' : 'never'}
          onChange={(ending) => onChange({ ...withoutEnd(rule), ...defaults[ending] })}
        />
      </Labelled>
      {lastDay !== undefined && (
        <DateField
          label="Last day"
          value={lastDay}
          error={lastDay < start ? 'That is before the start, so it won’t repeat.' : undefined}
          onChange={(day) => onChange({ ...rule, ...until(day) })}
        />
      )}
      {rule.COUNT !== undefined && (
        <Stepper
          text={`After ${counted(rule.COUNT, 'time')}`}
          noun="times"
          value={rule.COUNT}
          most={999}
          onChange={(COUNT) => onChange({ ...rule, COUNT })}
        />
      )}
    </>
  );
}

interface Props extends FieldBinding<string | null> {
  start: Day;
  /** Given the first day that the chosen repeat falls on, when that isn't `start`. */
  onStartChange(day: Day): void;
}

/** A row that opens the choice of a repeat, in plain words. The value is an RRULE. */
export function RepeatPicker({ value, onChange, error, start, onStartChange }: Props): ReactNode {
  const dates = useDates();
  const isCramped = useIsCramped();
  const [opened, setOpened] = useState<{ value: string | null }>();
  const rule = value === null ? null : parseRule(value);
  const part = rule && { rule, start, onChange: (changed: Rule) => onChange(ruleText(changed)) };
  const interval = rule?.INTERVAL ?? 1;
  const lastDay = rule && lastDayOf(rule, dates.zone);
  const ending = rule?.COUNT ? counted(rule.COUNT, 'time') : lastDay && `until ${dates.date(lastDay)}`;
  const summary = value === null ? 'Never' : repeatInFull(value, start);
  const isBeside = !isCramped && !ending && summary.length <= LONGEST_BESIDE;
  const checks = useFieldChecks();
  const HowOften = isCramped ? ChipPicker : Segments;

  function close(): void {
    const first = value === null || value === opened?.value ? start : firstDayOfRepeat(value, start);
    if (first !== start) onStartChange(first);
    setOpened(undefined);
  }

  return (
    <>
      <Row
        icon="repeat"
        title="Repeat"
        detail={<Facts lines={3} facts={[!isBeside && summary, ending, error && { text: error, tone: 'danger' }]} />}
        value={isBeside ? summary : undefined}
        onPress={() => setOpened({ value })}
      />
      {opened && (
        <Sheet
          title="Repeat"
          checks={checks}
          onClose={close}
          footer={<Button label="Done" onPress={() => checks.pass() && close()} />}
        >
          <HowOften
            label="How often"
            options={FREQUENCIES}
            value={rule?.FREQ ?? null}
            onChange={(FREQ) => onChange(FREQ && ruleText({ FREQ, COUNT: rule?.COUNT, UNTIL: rule?.UNTIL }))}
          />
          {part && (
            <>
              <Stepper
                text={`Every ${interval === 1 ? unitOf(rule.FREQ) : counted(interval, unitOf(rule.FREQ))}`}
                noun={`${unitOf(rule.FREQ)}s between`}
                value={interval}
                most={99}
                onChange={(INTERVAL) => part.onChange({ ...rule, INTERVAL })}
              />
              {rule.FREQ === 'WEEKLY' && <Weekdays {...part} />}
              {rule.FREQ === 'MONTHLY' && <DayOfMonth {...part} />}
              <Ending {...part} />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
