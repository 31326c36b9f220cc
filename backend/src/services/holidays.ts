import { findPlace, type Holiday, type HolidayCountry } from '@porchlight/domain/calendar/holidays';
import { boundedMemo } from '@porchlight/domain/core/lists';
import { invalid, refusal } from '@porchlight/domain/core/refusal';
import { byName } from '@porchlight/domain/core/text';
import type { Household } from '@porchlight/domain/households/household';
import { DAY } from '@porchlight/domain/time/zones';
import type Holidays from 'date-holidays';

const unknownPlace = refusal(422, 'unknown_holiday_place', 'We have no public holidays for that country or region.');

const LANGUAGE = 'en';

interface Almanac {
  Rules: typeof Holidays;
  countries: HolidayCountry[];
}

async function loadAlmanac(): Promise<Almanac> {
  // It is large, so it waits until it is needed. `import` also avoids its CommonJS build, which fails on lunar dates.
  const { default: Rules } = await import('date-holidays');
  const index = new Rules();
  // The library has some countries by formal names, such as "Kingdom of Morocco", where nobody would look for them.
  const everydayNames = new Intl.DisplayNames(LANGUAGE, { type: 'region' });
  const countries = Object.entries(index.getCountries(LANGUAGE)).map(([country, formalName]) => ({
    code: country,
    name: everydayNames.of(country) ?? formalName,
    formalName,
    regions: Object.entries(index.getStates(country, LANGUAGE) ?? {})
      .map(([code, name]) => ({ code, name }))
      .sort(byName),
  }));
  return { Rules, countries: countries.sort(byName) };
}

let loading: Promise<Almanac> | undefined;
const almanac = (): Promise<Almanac> => (loading ??= loadAlmanac());
const knownYears = boundedMemo<string, Holiday[]>(2000);

export async function holidayCountries(): Promise<HolidayCountry[]> {
  return (await almanac()).countries;
}

/** Only the server knows the regions, so this check is not in the household's rule. */
export async function mustKnowRegion({ holidayCountry, holidayRegion }: Household): Promise<void> {
  if (holidayRegion === null || findPlace(await holidayCountries(), holidayCountry, holidayRegion)) return;
  throw invalid('holidayRegion', 'We have no public holidays for that region. Give its code, such as SCT in GB.');
}

export async function holidaysIn(country: string, region: string | null, year: number): Promise<Holiday[]> {
  const { Rules, countries } = await almanac();
  const place = findPlace(countries, country, region);
  if (!place) throw unknownPlace();
  const state = place.region?.code;
  return knownYears(`${country} ${state} ${year}`, () =>
    new Rules({ country, state }, { timezone: 'UTC', types: ['public'] })
      .getHolidays(year, LANGUAGE)
      .map(({ name, date: startsAt, end }) => {
        const date = startsAt.slice(0, 10);
        return { name, date, days: Math.ceil((end.getTime() - Date.parse(date)) / DAY) };
      }),
  );
}
