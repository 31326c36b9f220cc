// One module for both, since what two lazy chunks share is moved into the first download.
export { DayTimeline } from './DayTimeline';
export { MonthGrid } from './MonthGrid';
