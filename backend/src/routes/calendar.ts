import { LIMITS } from '@porchlight/domain/core/limits';
import type { Router } from 'express';
import type { Backend } from '../backend';
import { byPerson, throttle } from '../middleware/throttle';
import { addFeed, importFile, refreshFeed } from '../services/calendarImport/feeds';
import { tooLarge } from '../services/calendarImport/problems';
import { takeSnapshot } from '../services/calendarImport/snapshots';
import { listOccurrences } from '../services/occurrences';
import { fileBody } from './bodies';
import { askerOf, HOUSEHOLD, recordIdOf } from './requests';

const calendarFile = fileBody(LIMITS.calendarBytes, tooLarge);

export function routeCalendar(router: Router, backend: Backend): void {
  const feeds = `${HOUSEHOLD}/calendar-feeds`;
  const importing = throttle(backend, { limit: 120, minutes: 15, by: byPerson });
  const filling = throttle(backend, { limit: 600, minutes: 15, by: byPerson });

  router.get(`${HOUSEHOLD}/occurrences`, async (request, response) => {
    const { userId, space } = askerOf(request);
    response.json({ occurrences: await listOccurrences(backend, userId, space, request.query) });
  });
  router.post(feeds, importing, async (request, response) => {
    response.status(201).json(await addFeed(backend, askerOf(request), request.body));
  });
  router.post(`${feeds}/file`, importing, calendarFile, async (request, response) => {
    const bytes = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
    response.status(201).json(await importFile(backend, askerOf(request), bytes, request.query));
  });
  router.post(`${feeds}/:id/refresh`, importing, async (request, response) => {
    response.json(await refreshFeed(backend, askerOf(request), recordIdOf(request), request.body));
  });
  router.post(`${feeds}/:id/snapshot`, filling, async (request, response) => {
    response.json(await takeSnapshot(backend, askerOf(request), recordIdOf(request), request.body));
  });
}
