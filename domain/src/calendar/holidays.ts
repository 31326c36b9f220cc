import { z } from 'zod';
import { entryOf } from '../core/lists';
import { fold, searchFor } from '../core/text';
import { addDays, type Day } from '../time/moments';

export const FIRST_HOLIDAY_YEAR = 1970;
/** The source's table of Islamic dates runs out soon after. */
export const LAST_HOLIDAY_YEAR = 2075;

const holidaySchema = z.object({ name: z.string(), date: z.iso.date(), days: z.int() });
export type Holiday = z.output<typeof holidaySchema>;
export const holidaysReply = z.object({ holidays: z.array(holidaySchema) });

const placeSchema = z.object({ code: z.string(), name: z.string() });
const countrySchema = placeSchema.extend({ formalName: z.string(), regions: z.array(placeSchema) });
export type HolidayCountry = z.output<typeof countrySchema>;
export const countriesReply = z.object({ countries: z.array(countrySchema) });

export interface HolidayPlace {
  country: HolidayCountry;
  region?: z.output<typeof placeSchema>;
}

/** Null unless the country is known, and the region too if one is named. */
export function findPlace(
  countries: readonly HolidayCountry[],
  countryCode: string | null,
  regionCode: string | null,
): HolidayPlace | null {
  const country = countries.find(({ code }) => code === countryCode);
  const region = country?.regions.find(({ code }) => code === regionCode?.toUpperCase());
  return country && (region || regionCode === null) ? { country, region } : null;
}

/** By either name, code or initials, so that "UK" and "USA" are found. */
export function countriesMatching(countries: readonly HolidayCountry[], query: string): HolidayCountry[] {
  const matches = searchFor(query);
  return countries.filter(({ code, name, formalName }) =>
    matches(fold(`${name} ${formalName} ${code} ${formalName.replace(/[^A-Z]/g, '')}`)),
  );
}

export function holidaysByDay(holidays: readonly Holiday[]): Map<Day, Holiday[]> {
  const byDay = new Map<Day, Holiday[]>();
  for (const holiday of holidays) {
    for (let day = 0; day < holiday.days; day += 1) entryOf(byDay, addDays(holiday.date, day), () => []).push(holiday);
  }
  return byDay;
}
