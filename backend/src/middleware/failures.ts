import { Refusal } from '@porchlight/domain/core/refusal';
import type { ErrorRequestHandler } from 'express';
import type { Backend } from '../backend';
import { StorageDown } from '../models/storage';

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof StorageDown)
    return new Refusal(503, 'unavailable', 'The server is busy or restarting. Try again shortly.');
  // Express and its body parsers mark what they blame on the request.
  const { status = 500 } = Object(error) as { status?: number };
  if (status === 413) return new Refusal(413, 'too_large', 'That is too large to send.');
  if (status >= 400 && status < 500)
    return new Refusal(400, 'invalid', 'That request can’t be read. Check its address and its JSON.');
  return new Refusal(500, 'internal', 'Something went wrong on the server.');
}

const withoutSecrets = (path: string): string => path.replace(/(?<=\/invites\/).+/i, ':code');

export function answerFailures({ log }: Backend): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message, details } = asRefusal(error);
    if (status === 500)
      log.error({ fault: error, method: request.method, path: withoutSecrets(request.path) }, 'A request failed');
    if (error instanceof StorageDown) log.warn({ fault: error.cause }, 'The database did not answer');
    if (response.headersSent) response.destroy();
    else response.status(status).json({ error: { code, message, details } });
  };
}
