import { invalid, type Refusal } from '@porchlight/domain/core/refusal';
import { json, raw, type RequestHandler } from 'express';

/** Express alone takes a body of any other type for no body, so an edit would succeed and change nothing. */
export function jsonBody(limit: string): RequestHandler {
  const read = json({ limit });
  return (request, response, next) => {
    if (Number(request.get('Content-Length')) > 0 && !request.is('json')) {
      throw invalid('body', 'Send JSON, with the header Content-Type: application/json.');
    }
    read(request, response, next);
  };
}

/** A file's bytes, whatever its type is said to be. */
export function fileBody(limit: number, tooLarge: () => Refusal): RequestHandler {
  const read = raw({ type: () => true, limit });
  return (request, response, next) =>
    read(request, response, (error?: { status?: number }) => next(error?.status === 413 ? tooLarge() : error));
}
