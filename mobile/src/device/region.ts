import { isKnownZone } from '@porchlight/domain/time/zones';
import { getCalendars, getLocales } from 'expo-localization';
import type { Region } from './device';

/** Phones count from Sunday as 1. A browser tells only through `Intl.Locale`, if at all, and counts from Monday. */
function firstWeekdayOf(fromPhone: number | null, languageTag: string): number {
  if (fromPhone !== null) return (fromPhone + 5) % 7;
  const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(languageTag);
  return (locale.getWeekInfo?.().firstDay ?? 1) - 1;
}

export function region(): Region {
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  const languageTag = getLocales()[0].languageTag.replace(/@.*/, '');
  // 23:00 on 22 November. Browsers don't state their clock, and nothing states the order of a date.
  const sample = new Intl.DateTimeFormat(languageTag, { day: 'numeric', month: 'numeric', hour: 'numeric' }).format(
    new Date(2000, 10, 22, 23),
  );
  return {
    timeZone: timeZone && isKnownZone(timeZone) ? timeZone : 'UTC',
    uses24Hours: uses24hourClock ?? sample.includes('23'),
    isMonthFirst: sample.indexOf('11') < sample.indexOf('22'),
    firstWeekday: firstWeekdayOf(firstWeekday, languageTag),
  };
}
