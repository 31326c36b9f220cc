import { FIRST_HOLIDAY_YEAR, LAST_HOLIDAY_YEAR } from '@porchlight/domain/calendar/holidays';
import { notAMember, parseInput } from '@porchlight/domain/core/refusal';
import { householdFields, households, type Household } from '@porchlight/domain/households/household';
import { dayOf } from '@porchlight/domain/time/moments';
import { zoneNamed } from '@porchlight/domain/time/zones';
import type { Request, Router } from 'express';
import { z } from 'zod';
import type { Backend } from '../backend';
import { holidayCountries, holidaysIn } from '../services/holidays';
import { readAll, visiting } from '../services/reading';
import { askerOf, HOUSEHOLD } from './requests';

const BAD_YEAR = `Choose a year from ${FIRST_HOLIDAY_YEAR} to ${LAST_HOLIDAY_YEAR}.`;

/** A device names the place, since its choice of one may still be on its way here. */
const holidayQuery = z.object({
  year: z.coerce
    .number(BAD_YEAR)
    .int(BAD_YEAR)
    .min(FIRST_HOLIDAY_YEAR, BAD_YEAR)
    .max(LAST_HOLIDAY_YEAR, BAD_YEAR)
    .optional(),
  country: householdFields.shape.holidayCountry.default(null),
  region: householdFields.shape.holidayRegion.default(null),
});

export function routeHolidays(router: Router, backend: Backend): void {
  async function enter(request: Request): Promise<Household> {
    const asker = { ...askerOf(request), module: 'calendar' } as const;
    const [household] = await visiting(backend, asker, (visit) => readAll(visit, households));
    if (!household) throw notAMember();
    return household;
  }

  router.get(`${HOUSEHOLD}/holidays`, async (request, response) => {
    const { holidayCountry, holidayRegion, timeZone } = await enter(request);
    const asked = parseInput(holidayQuery, request.query);
    const country = asked.country ?? holidayCountry;
    const region = asked.region ?? (asked.country === null ? holidayRegion : null);
    const year = asked.year ?? Number(dayOf(backend.clock.now(), zoneNamed(timeZone)).slice(0, 4));
    response.json({ holidays: country === null ? [] : await holidaysIn(country, region, year) });
  });
  router.get(`${HOUSEHOLD}/holidays/countries`, async (request, response) => {
    await enter(request);
    response.json({ countries: await holidayCountries() });
  });
}
