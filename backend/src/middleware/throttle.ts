import { refusal } from '@porchlight/domain/core/refusal';
import { MINUTE } from '@porchlight/domain/time/zones';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { Backend } from '../backend';
import { sessionOf } from './signedIn';

const tooFast = refusal(429, 'too_fast', 'Too many tries. Wait a few minutes, then try again.');
const WRONG_GUESS = [401, 403, 404];

export const byAddress = (request: Request): string => ipKeyGenerator(request.ip ?? '');
export const byPerson = (request: Request): string => sessionOf(request).userId;

interface Rate {
  limit: number;
  minutes: number;
  by(request: Request): string;
  /** For guessing: only a wrong guess is counted. */
  failuresOnly?: boolean;
}

export function throttle({ settings }: Backend, rate: Rate): RequestHandler {
  return rateLimit({
    limit: Math.ceil(rate.limit * settings.RATE_LIMIT_FACTOR),
    windowMs: rate.minutes * MINUTE,
    keyGenerator: (request) => rate.by(request),
    skipSuccessfulRequests: rate.failuresOnly,
    requestWasSuccessful: (_request, { statusCode }) => !WRONG_GUESS.includes(statusCode),
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // Its checks for a wrong set-up run on every request.
    validate: false,
    handler: (_request, _response, next) => next(tooFast()),
  });
}
