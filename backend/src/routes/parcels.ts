import type { Router } from 'express';
import type { Backend } from '../backend';

/** Lets the app say truthfully whether parcels are checked or updated by hand. */
export function routeParcels(router: Router, { tracker }: Backend): void {
  router.get('/me/parcel-tracking', (_request, response) => void response.json({ automatic: tracker !== null }));
}
