import { counted } from '@porchlight/domain/core/text';
import { addDays, dayOf, daysBetween, timeOf, weekdayOf, type Day, type Moment } from '@porchlight/domain/time/moments';
import { weekdayName } from '@porchlight/domain/time/repeatWords';
import { HOUR, MINUTE, zoneNamed, type Zone } from '@porchlight/domain/time/zones';
import { Info } from 'luxon';
import type { Region } from '../device/device';
import { requiredContext } from './requiredContext';

type Length = 'short' | 'long';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** The time to the minute, and dates and times in words, the way this device writes them. */
export class Dates {
  readonly zone: Zone;
  readonly today: Day;

  constructor(
    readonly now: number,
    readonly region: Region,
  ) {
    this.zone = zoneNamed(region.timeZone);
    this.today = dayOf(now, this.zone);
  }

  monthName(day: Day, length: Length = 'long'): string {
    return Info.months(length, { locale: 'en' })[Number(day.slice(5, 7)) - 1] ?? '';
  }

  /** "January", with the year unless it is this one. */
  month(day: Day, length: Length = 'long'): string {
    return this.withYear(this.monthName(day, length), day);
  }

  weekday(day: Day, length: Length = 'long'): string {
    return weekdayName(weekdayOf(Date.parse(day)), length);
  }

  /** "15 Jan", with the year unless it is this one. */
  date(day: Day, length: Length = 'short'): string {
    return this.withYear(this.inOrder(String(Number(day.slice(8))), this.monthName(day, length)), day);
  }

  /** "Fri 15 Jan", or "Friday 15 January". */
  fullDate(day: Day, length: Length = 'short'): string {
    return `${this.weekday(day, length)} ${this.date(day, length)}`;
  }

  /** "Today", "Tomorrow", "Yesterday" or "Fri 15 Jan". */
  day(moment: Moment): string {
    const day = dayOf(moment, this.zone);
    return NEAR_DAYS[daysBetween(this.today, day)] ?? this.fullDate(day);
  }

  /** "4–10 January", or "28 Dec – 3 Jan". */
  range(first: Day, last: Day): string {
    const [from, to] = [String(Number(first.slice(8))), String(Number(last.slice(8)))];
    if (first.slice(0, 7) === last.slice(0, 7)) return this.inOrder(`${from}–${to}`, this.monthName(first));
    return `${this.inOrder(from, this.monthName(first, 'short'))} – ${this.inOrder(to, this.monthName(last, 'short'))}`;
  }

  /** `17:30` as "17:30" or "5:30 pm". */
  clock(time: string): string {
    const hour = Number(time.slice(0, 2));
    return this.region.uses24Hours ? time : `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'am' : 'pm'}`;
  }

  /** Empty for a date. */
  time(moment: Moment): string {
    const time = timeOf(moment, this.zone);
    return time === null ? '' : this.clock(time);
  }

  /** "Tomorrow 17:30" */
  dayAndTime(moment: Moment): string {
    return `${this.day(moment)} ${this.time(moment)}`.trim();
  }

  /** "just now", "20 minutes ago", "yesterday" or "Mon 4 Jan": for the middle of a sentence. */
  ago(instant: Moment): string {
    const elapsed = this.now - Date.parse(instant);
    if (elapsed < MINUTE) return 'just now';
    if (elapsed < HOUR) return `${counted(Math.floor(elapsed / MINUTE), 'minute')} ago`;
    if (dayOf(instant, this.zone) === this.today) return `${counted(Math.floor(elapsed / HOUR), 'hour')} ago`;
    return this.day(instant).replace('Yesterday', 'yesterday');
  }

  startOfWeek(day: Day): Day {
    return addDays(day, -((weekdayOf(Date.parse(day)) - this.region.firstWeekday + 7) % 7));
  }

  private inOrder(days: string, month: string): string {
    return this.region.isMonthFirst ? `${month} ${days}` : `${days} ${month}`;
  }

  private withYear(text: string, day: Day): string {
    const year = day.slice(0, 4);
    return this.today.startsWith(year) ? text : `${text} ${year}`;
  }
}

export const [DatesContext, useDates] = requiredContext<Dates>('clock');
