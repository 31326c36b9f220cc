import { householdActions, memberActions } from '@porchlight/domain/households/actions';
import { currentMembers, households, members } from '@porchlight/domain/households/household';
import type { Router } from 'express';
import type { Backend } from '../backend';
import { sessionOf } from '../middleware/signedIn';
import { byAddress, byPerson, throttle } from '../middleware/throttle';
import { createHousehold, deleteHousehold, editHousehold, householdsOf, joinHousehold } from '../services/households';
import { createInvite, listInvites, revokeInvite } from '../services/invites';
import { changeMember } from '../services/members';
import { readAll, visiting } from '../services/reading';
import { askerOf, commandFrom, HOUSEHOLD } from './requests';

export function routeHouseholds(router: Router, backend: Backend): void {
  router.get('/households', async (request, response) => {
    response.json({ households: await householdsOf(backend, sessionOf(request).userId) });
  });
  router.post('/households', async (request, response) => {
    response.status(201).json({ household: await createHousehold(backend, sessionOf(request).userId, request.body) });
  });
  router.post(
    '/households/join',
    throttle(backend, { limit: 50, minutes: 15, by: byAddress, failuresOnly: true }),
    throttle(backend, { limit: 10, minutes: 15, by: byPerson, failuresOnly: true }),
    async (request, response) => {
      response.json({ household: await joinHousehold(backend, sessionOf(request).userId, request.body) });
    },
  );

  router.get(HOUSEHOLD, async (request, response) => {
    const [household] = await visiting(backend, askerOf(request), (visit) => readAll(visit, households));
    response.json({ household });
  });
  router.patch(HOUSEHOLD, async (request, response) => {
    response.json({ household: await editHousehold(backend, commandFrom(request, householdActions.edit)) });
  });
  router.delete(HOUSEHOLD, async (request, response) => {
    await deleteHousehold(backend, askerOf(request));
    response.json({ household: null });
  });

  router.get(`${HOUSEHOLD}/invites`, async (request, response) => {
    response.json({ invites: await listInvites(backend, askerOf(request)) });
  });
  router.post(`${HOUSEHOLD}/invites`, async (request, response) => {
    response.status(201).json({ invite: await createInvite(backend, askerOf(request), request.body) });
  });
  router.delete(`${HOUSEHOLD}/invites/:code`, async (request, response) => {
    await revokeInvite(backend, askerOf(request), request.params);
    response.json({ invite: null });
  });

  router.get(`${HOUSEHOLD}/members`, async (request, response) => {
    const everyone = await visiting(backend, askerOf(request), (visit) => readAll(visit, members));
    response.json({ members: currentMembers(everyone) });
  });
  router.patch(`${HOUSEHOLD}/members/:id`, async (request, response) => {
    response.json({ member: await changeMember(backend, commandFrom(request, memberActions.edit)) });
  });
  router.delete(`${HOUSEHOLD}/members/:id`, async (request, response) => {
    response.json({ member: await changeMember(backend, commandFrom(request, memberActions.delete)) });
  });
}
