import type { Section } from '../../navigation/section';
import { EditParcelPage, NewParcelPage } from './ParcelEditor';
import { ParcelPage } from './ParcelPage';
import { ParcelsPage } from './ParcelsPage';
import { useParcelSummary } from './useParcelSummary';

declare module '../../navigation/section' {
  interface RouteParams {
    Parcels: undefined;
    NewParcel: undefined;
    Parcel: { id: string };
    EditParcel: { id: string };
  }
}

export const parcelsSection: Section = {
  module: 'parcels',
  title: 'Parcels',
  icon: 'cube',
  pages: [
    { name: 'Parcels', path: 'parcels', page: () => ParcelsPage },
    { name: 'NewParcel', path: 'parcels/new', page: () => NewParcelPage, coversTabs: true },
    { name: 'Parcel', path: 'parcels/:id', page: () => ParcelPage },
    { name: 'EditParcel', path: 'parcels/:id/edit', page: () => EditParcelPage, coversTabs: true },
  ],
  useSummary: useParcelSummary,
};
