import { lazyPart } from '../../components/lazyPart';

export const LazyMonthGrid = lazyPart(async () => (await import('./libraryViews')).MonthGrid);
export const LazyDayTimeline = lazyPart(async () => (await import('./libraryViews')).DayTimeline);
