import type { Router } from 'express';
import type { Backend } from '../backend';
import { householdsOf } from '../services/households';
import { askerOf } from './requests';

/** A new medication takes the zone of its owner's first household unless it is given one. Its rule can't see that far. */
export function routeMedication(router: Router, backend: Backend): void {
  router.post('/me/medications', async (request, _response, next) => {
    const body = request.body as { timeZone?: unknown } | undefined;
    if (body && body.timeZone === undefined) {
      const [first] = await householdsOf(backend, askerOf(request).userId);
      if (first) body.timeZone = first.timeZone;
    }
    next();
  });
}
