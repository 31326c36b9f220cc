import { signInRequest } from '@porchlight/domain/account/credentials';
import { json, Router, type Request } from 'express';
import type { Backend } from '../backend';
import { sessionOf, signedInOnly } from '../middleware/signedIn';
import { byAddress, throttle } from '../middleware/throttle';
import { signIn, signOut, signUp } from '../services/accounts';

const byEmail = (request: Request): string => signInRequest.safeParse(request.body).data?.email ?? '';

/** `/auth` */
export function entranceRouter(backend: Backend): Router {
  const guessing = { minutes: 15, failuresOnly: true };
  return Router()
    .use(json({ limit: '10kb' }))
    .post('/signup', throttle(backend, { limit: 60, minutes: 60, by: byAddress }), async (request, response) => {
      response.status(201).json(await signUp(backend, request.body));
    })
    .post(
      '/login',
      throttle(backend, { ...guessing, limit: 100, by: byAddress }),
      throttle(backend, { ...guessing, limit: 10, by: (request) => `${byAddress(request)} ${byEmail(request)}` }),
      throttle(backend, { ...guessing, limit: 100, by: byEmail }),
      async (request, response) => {
        response.json(await signIn(backend, request.body));
      },
    )
    .post('/logout', signedInOnly(backend), async (request, response) => {
      await signOut(backend, sessionOf(request));
      response.json({});
    });
}
