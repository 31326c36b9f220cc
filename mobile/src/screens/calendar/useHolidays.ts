import {
  countriesReply,
  FIRST_HOLIDAY_YEAR,
  holidaysByDay,
  holidaysReply,
  LAST_HOLIDAY_YEAR,
  type Holiday,
  type HolidayCountry,
} from '@porchlight/domain/calendar/holidays';
import type { Household } from '@porchlight/domain/households/household';
import { addDays, type Day } from '@porchlight/domain/time/moments';
import { useMemo } from 'react';
import { useHousehold } from '../../state/household';
import { useKeptReply, type KeptReply } from '../../state/useKeptReply';

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

function pathFor(household: Household | undefined, year: number): string | null {
  if (!household?.holidayCountry || year < FIRST_HOLIDAY_YEAR || year > LAST_HOLIDAY_YEAR) return null;
  const query = { country: household.holidayCountry, region: household.holidayRegion ?? '', year: String(year) };
  return `/households/${household.id}/holidays?${new URLSearchParams(query).toString()}`;
}

export function useHolidaysOf(household: Household | undefined, year: number): Holiday[] | undefined {
  return useKeptReply(pathFor(household, year), holidaysReply).reply?.holidays;
}

/** Holds at least these days' holidays, for a span of up to a year. */
export function useHolidaysByDay(first: Day, count: number): Map<Day, Holiday[]> {
  const { household } = useHousehold();
  const [firstYear, lastYear] = [yearOf(first), yearOf(addDays(first, count - 1))];
  const early = useHolidaysOf(household, firstYear);
  const late = useHolidaysOf(lastYear === firstYear ? undefined : household, lastYear);
  return useMemo(() => holidaysByDay([...(early ?? []), ...(late ?? [])]), [early, late]);
}

export function useHolidayCountries(): KeptReply<{ countries: HolidayCountry[] }> {
  return useKeptReply(`/households/${useHousehold().household.id}/holidays/countries`, countriesReply);
}
