import { profileActions } from '@porchlight/domain/account/profile';
import type { Router } from 'express';
import type { Backend } from '../backend';
import { sessionOf } from '../middleware/signedIn';
import { byPerson, throttle } from '../middleware/throttle';
import { recordsOf } from '../models/tables';
import { editProfile, profileIn } from '../services/accounts';
import { closeAccount, copyOfData } from '../services/ownData';
import { ownRecoveryCode, replacePassword } from '../services/passwords';
import { commandFrom } from './requests';

export function routeAccount(router: Router, backend: Backend): void {
  // One count for every route that checks the password, so that a borrowed phone can't be used to guess it.
  const guessing = throttle(backend, { limit: 10, minutes: 15, by: byPerson, failuresOnly: true });

  router.get('/me', async (request, response) => {
    response.json({ user: await profileIn(recordsOf(backend.storage, sessionOf(request).userId)) });
  });
  router.patch('/me', async (request, response) => {
    response.json({ user: await editProfile(backend, commandFrom(request, profileActions.edit)) });
  });
  router.delete('/me', guessing, async (request, response) => {
    await closeAccount(backend, sessionOf(request).userId, request.body);
    response.json({ user: null });
  });
  router.post('/me/password', guessing, async (request, response) => {
    response.json({ user: await replacePassword(backend, sessionOf(request), request.body) });
  });
  router.post('/me/recovery-code', guessing, async (request, response) => {
    response.status(201).json({ code: await ownRecoveryCode(backend, sessionOf(request).userId, request.body) });
  });
  router.get('/me/export', throttle(backend, { limit: 10, minutes: 15, by: byPerson }), async (request, response) => {
    response.json(await copyOfData(backend, sessionOf(request).userId));
  });
}
