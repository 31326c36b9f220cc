import { withEmail } from '@porchlight/domain/account/credentials';
import { Router, type Request, type RequestHandler } from 'express';
import type { Backend } from '../backend';
import { sessionOf, signedInOnly } from '../middleware/signedIn';
import { byAddress, throttle } from '../middleware/throttle';
import { signIn, signOut, signUp } from '../services/accounts';
import { recoverAccount } from '../services/passwords';
import { jsonBody } from './bodies';

const byEmail = (request: Request): string => withEmail.safeParse(request.body).data?.email ?? '';

/** `/auth` */
export function entranceRouter(backend: Backend): Router {
  const failures = { minutes: 15, failuresOnly: true };
  // Each route counts for itself: someone who has forgotten their password has usually just run out of tries at it.
  const guessing = (): RequestHandler[] => [
    throttle(backend, { ...failures, limit: 100, by: byAddress }),
    throttle(backend, { ...failures, limit: 10, by: (request) => `${byAddress(request)} ${byEmail(request)}` }),
    throttle(backend, { ...failures, limit: 100, by: byEmail }),
  ];
  return Router()
    .use(jsonBody('10kb'))
    .post('/signup', throttle(backend, { limit: 60, minutes: 60, by: byAddress }), async (request, response) => {
      response.status(201).json(await signUp(backend, request.body));
    })
    .post('/login', ...guessing(), async (request, response) => {
      response.json(await signIn(backend, request.body));
    })
    .post('/recover', ...guessing(), async (request, response) => {
      response.json(await recoverAccount(backend, request.body));
    })
    .post('/logout', signedInOnly(backend), async (request, response) => {
      await signOut(backend, sessionOf(request));
      response.json({});
    });
}
