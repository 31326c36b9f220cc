import { profileActions } from '@porchlight/domain/account/profile';
import type { Router } from 'express';
import type { Backend } from '../backend';
import { sessionOf } from '../middleware/signedIn';
import { recordsOf } from '../models/tables';
import { editProfile, profileIn } from '../services/accounts';
import { commandFrom } from './requests';

export function routeAccount(router: Router, backend: Backend): void {
  router.get('/me', async (request, response) => {
    response.json({ user: await profileIn(recordsOf(backend.storage, sessionOf(request).userId)) });
  });
  router.patch('/me', async (request, response) => {
    response.json({ user: await editProfile(backend, commandFrom(request, profileActions.edit)) });
  });
}
