import type { Holiday } from '@porchlight/domain/calendar/holidays';
import { laneWeek, type DayLanes } from '@porchlight/domain/calendar/lanes';
import type { Occurrence } from '@porchlight/domain/calendar/occurrences';
import { counted } from '@porchlight/domain/core/text';
import type { MemberMood } from '@porchlight/domain/mood/mood';
import type { Day } from '@porchlight/domain/time/moments';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { requiredContext } from '../../state/requiredContext';
import { themed, useLook } from '../../theme/look';
import { radius, space } from '../../theme/scale';
import { useIsCramped } from '../../theme/useIsCramped';
import { useIsWide } from '../../theme/useIsWide';
import { Faces } from '../mood/Face';
import { moodsInWords } from '../mood/moodWords';
import { DayNumber } from './DayNumber';
import { daysFrom } from './useOccurrences';

interface Props {
  chosen: Day;
  /** The whole weeks that the month touches. */
  days: Day[];
  byDay: Map<Day, Occurrence[]>;
  holidays: Map<Day, Holiday[]>;
  moods: Map<Day, MemberMood[]>;
  onChoose(day: Day): void;
}

type Lanes = Map<Day, DayLanes<Occurrence | Holiday>>;

// The library redraws a day only when its own props change, so the cells read from a context.
const [GridContext, useGrid] = requiredContext<Props & { lanes: Lanes; isWide: boolean; isCramped: boolean }>('month');

const SEE_THROUGH: CalendarProps['theme'] = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const useStyles = themed(({ colours, type }) => ({
  grid: { paddingLeft: 0, paddingRight: 0, marginHorizontal: -space.sm },
  weekday: { flex: 1, paddingVertical: space.xs },
  cell: {
    alignSelf: 'stretch',
    flexGrow: 1,
    minHeight: 68,
    gap: 2,
    paddingVertical: 3,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  roomy: { minHeight: 108 },
  chosen: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colours.accent,
    backgroundColor: colours.card,
  },
  lane: { paddingHorizontal: 1.5, pointerEvents: 'none' },
  bar: { paddingLeft: 3, paddingTop: 1, borderRadius: 4, overflow: 'hidden' },
  tag: { height: type.tag.lineHeight + 2 },
  micro: { height: type.micro.lineHeight + 2 },
}));

function Weekdays(): ReactNode {
  const styles = useStyles();
  const dates = useDates();
  const { days, isWide } = useGrid();
  return (
    <View aria-hidden style={layout.across}>
      {days.slice(0, 7).map((day) => (
        <Text key={day} type="tag" tone="soft" isCentred style={styles.weekday}>
          {dates.weekday(day, 'short').slice(0, isWide ? 3 : 1)}
        </Text>
      ))}
    </View>
  );
}

/** An event or holiday in its lane, or the lane's empty place. */
function Bar({ bar }: { bar: DayLanes<Occurrence | Holiday>['bars'][number] }): ReactNode {
  const styles = useStyles();
  const { hueOf, hues } = useLook();
  const { isWide, isCramped } = useGrid();
  const size = isWide ? 'tag' : 'micro';
  if (!bar) return <View style={styles[size]} />;
  const shown = bar.occurrence;
  const [title, { strong, tint }] =
    'event' in shown ? [shown.event.title, hueOf(shown.event.colour)] : [shown.name, hues.quiet];
  // Cut short, a holiday would read as something else: "New", "Boxing" or "Holi".
  const isUnnamed = 'name' in shown && !isWide && bar.days === 1;
  const tinted = [styles.bar, styles[size], { backgroundColor: tint }];
  return (
    <View style={[styles.lane, bar.days > 1 && { width: `${bar.days * 100}%` }]}>
      {isUnnamed && isCramped ? (
        <View style={[tinted, layout.centred]}>
          <Icon name="flag-outline" size={12} colour={strong} />
        </View>
      ) : (
        // Wrapped and cut to one line, so that it ends on a whole word and spends no room on an ellipsis.
        <Text type={size} colour={strong} lines={isWide ? 1 : undefined} allowFontScaling={false} style={tinted}>
          {isUnnamed ? 'Holiday' : title}
        </Text>
      )}
    </View>
  );
}

function DayCell({ date }: { date?: DateData }): ReactNode {
  const styles = useStyles();
  const dates = useDates();
  const { chosen, byDay, holidays, moods, lanes, isWide, onChoose } = useGrid();
  const day = date?.dateString ?? chosen;
  const { bars = [], hidden = 0 } = lanes.get(day) ?? {};
  const felt = moods.get(day);
  const spoken = [
    dates.fullDate(day, 'long'),
    counted(byDay.get(day)?.length ?? 0, 'event'),
    ...(holidays.get(day) ?? []).map(({ name }) => name),
    ...(felt ? [moodsInWords(felt)] : []),
  ];
  return (
    <Tap label={spoken.join(', ')} onPress={() => onChoose(day)} style={[styles.cell, isWide && styles.roomy]}>
      {day === chosen && <View style={styles.chosen} />}
      <DayNumber day={day} isFaint={day.slice(0, 7) !== chosen.slice(0, 7)} />
      {bars.map((bar, lane) => (
        <Bar key={lane} bar={bar} />
      ))}
      {hidden > 0 && (
        <Text type="micro" tone="soft" isCentred>
          +{hidden}
        </Text>
      )}
      {felt && <Faces felt={felt} size={isWide ? 'small' : 'micro'} />}
    </Tap>
  );
}

export function MonthGrid(props: Props): ReactNode {
  const { chosen, days, byDay, holidays } = props;
  const isWide = useIsWide();
  const isCramped = useIsCramped();
  const lanes = useMemo(() => {
    const shown = new Map(days.map((day) => [day, [...(holidays.get(day) ?? []), ...(byDay.get(day) ?? [])]]));
    const weekStarts = days.filter((_, index) => index % 7 === 0);
    return new Map(weekStarts.flatMap((first) => [...laneWeek(daysFrom(first, 7), shown, isWide ? 4 : 3)]));
  }, [days, byDay, holidays, isWide]);
  return (
    <GridContext value={{ ...props, lanes, isWide, isCramped }}>
      <Calendar
        key={chosen.slice(0, 7)}
        current={chosen}
        firstDay={(useDates().region.firstWeekday + 1) % 7}
        customHeader={Weekdays}
        dayComponent={DayCell}
        theme={SEE_THROUGH}
        style={useStyles().grid}
      />
    </GridContext>
  );
}
