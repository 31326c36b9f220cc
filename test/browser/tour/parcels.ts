import { field } from '../controls';
import type { Stop } from './stop';

export const PARCELS_STOPS: Stop[] = [
  ['parcels', '/parcels'],
  ['parcel', '/parcels', 'Reading lamp'],
  ['parcel-status', '/parcels', 'Judo suit', 'Set status'],
  ['parcel-new', '/parcels/new', (page) => field(page, 'Tracking number').fill('JD 0002 2576 3903 2011')],
  ['parcel-carrier', '/parcels/new', /^Carrier/],
  ['parcel-delete', '/parcels', 'Judo suit', 'Edit parcel', 'Delete parcel'],
];
