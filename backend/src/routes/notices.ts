import { NOTICE_LIMITS } from '@porchlight/domain/alerts/notice';
import * as field from '@porchlight/domain/core/fields';
import { parseInput } from '@porchlight/domain/core/refusal';
import type { Router } from 'express';
import { z } from 'zod';
import type { Backend } from '../backend';
import { sessionOf } from '../middleware/signedIn';

const NO_TOKEN = 'Give the device’s token.';
const registration = z.object({ deviceToken: field.line(NOTICE_LIMITS.deviceToken, NO_TOKEN).min(1, NO_TOKEN) });

export function routeNotices(router: Router, { push }: Backend): void {
  router.post('/me/devices', async (request, response) => {
    await push.register(parseInput(registration, request.body ?? {}).deviceToken, sessionOf(request).userId);
    response.json({});
  });
}
