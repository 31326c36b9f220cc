import type { IncomingMessage } from 'node:http';
import { notSignedIn } from '@porchlight/domain/core/refusal';
import type { Request, RequestHandler } from 'express';
import type { Backend } from '../backend';
import type { Session } from '../models/tables';
import { sessionFor } from '../services/sessions';

const sessionsByRequest = new WeakMap<Request, Session>();

export function bearerToken(request: IncomingMessage): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function signedInOnly(backend: Backend): RequestHandler {
  return async (request, _response, next) => {
    sessionsByRequest.set(request, await sessionFor(backend, bearerToken(request)));
    next();
  };
}

export function sessionOf(request: Request): Session {
  const session = sessionsByRequest.get(request);
  if (!session) throw notSignedIn();
  return session;
}
