import * as field from '@porchlight/domain/core/fields';
import { addDays, type Day } from '@porchlight/domain/time/moments';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { DateTime } from 'luxon';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, RoundButton } from '../../components/Button';
import { Inline, layout } from '../../components/layout';
import { ContentStyleContext, Page, PageScroller } from '../../components/Page';
import { Segments } from '../../components/Segments';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { useRemembered } from '../../state/useRemembered';
import { space } from '../../theme/scale';
import { useFitsColumns } from '../../theme/useFitsColumns';
import { MonthView } from './MonthView';
import { TimelineView } from './TimelineView';
import { useSwipe } from './useSwipe';
import { WeekList } from './WeekList';

const VIEWS = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
  { value: 'day', label: 'Day' },
] as const;
type CalendarView = (typeof VIEWS)[number]['value'];

const styles = StyleSheet.create({
  controls: { marginHorizontal: -space.sm },
  fixed: { flex: 1, paddingBottom: space.sm },
});

/** A timeline scrolls by itself, so only the other views are put in a scroller. */
function Body({
  scrolls,
  onStep,
  children,
}: {
  scrolls: boolean;
  onStep(by: number): void;
  children: ReactNode;
}): ReactNode {
  const content = use(ContentStyleContext);
  return (
    <View style={layout.fill} {...useSwipe(onStep)}>
      {scrolls ? (
        <PageScroller>{children}</PageScroller>
      ) : (
        <View style={{ ...content, ...styles.fixed }}>{children}</View>
      )}
    </View>
  );
}

export function CalendarPage({ day: asked }: { day?: Day }): ReactNode {
  const navigation = useNavigation<NavigationProp<{ Calendar: { day?: Day } }, 'Calendar'>>();
  const dates = useDates();
  const fitsColumns = useFitsColumns();
  const [view, setView] = useRemembered<CalendarView>('calendar.view', 'month');
  const day = field.day.safeParse(asked).data ?? dates.today;
  const week = dates.startOfWeek(day);
  const isTimeline = view === 'day' || (view === 'week' && fitsColumns);

  const choose = (chosen?: Day): void => navigation.setParams({ day: chosen });
  const step = (by: number): void =>
    choose(
      DateTime.fromISO(day, { zone: 'utc' })
        .plus({ [view]: by })
        .toISODate() ?? day,
    );
  function openDay(chosen: Day): void {
    choose(chosen);
    setView('day');
  }

  const titles = {
    month: dates.monthName(day),
    week: dates.range(week, addDays(week, 6)),
    day: dates.fullDate(day).replace(/ \d{4}$/, ''),
  };
  const actions = (
    <>
      <RoundButton icon="today-outline" label="Go to today" onPress={() => choose(undefined)} />
      <RoundButton icon="settings-outline" label="Calendar settings" onPress={() => go('CalendarSettings')} />
    </>
  );
  return (
    <Page
      title={titles[view]}
      subtitle={day.slice(0, 4)}
      actions={actions}
      add={{ label: 'Add event', onPress: () => go('NewEvent', { day }) }}
      width="broad"
      isFixed
    >
      <Body scrolls={!isTimeline} onStep={step}>
        <Inline gap="xs" style={styles.controls}>
          <IconButton icon="chevron-back" tone="ink" label={`Previous ${view}`} onPress={() => step(-1)} />
          <View style={layout.fill}>
            <Segments label="View" options={VIEWS} value={view} onChange={setView} />
          </View>
          <IconButton icon="chevron-forward" tone="ink" label={`Next ${view}`} onPress={() => step(1)} />
        </Inline>
        {view === 'month' && <MonthView day={day} onChoose={choose} />}
        {view === 'week' && !fitsColumns && <WeekList first={week} onOpenDay={openDay} />}
        {isTimeline && (
          <TimelineView
            key={view}
            first={view === 'day' ? day : week}
            count={view === 'day' ? 1 : 7}
            onOpenDay={openDay}
          />
        )}
      </Body>
    </Page>
  );
}
