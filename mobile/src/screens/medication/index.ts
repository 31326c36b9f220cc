import type { Section } from '../../navigation/section';
import { DosePage, type DoseLink } from './DosePage';
import { MedicationDetailsPage } from './MedicationDetailsPage';
import { EditMedicationPage, NewMedicationPage } from './MedicationEditor';
import { MedicationPage } from './MedicationPage';
import { ReportPage } from './ReportPage';
import { useMedicationSummary } from './useTodaysDoses';

declare module '../../navigation/section' {
  interface RouteParams {
    Medication: undefined;
    MedicationDetails: { id: string };
    NewMedication: undefined;
    EditMedication: { id: string };
    MedicationReport: undefined;
    Dose: DoseLink | undefined;
  }
}

export const medicationSection: Section = {
  module: 'medication',
  title: 'Medication',
  shortTitle: 'Meds',
  icon: 'medkit',
  pages: [
    { name: 'Medication', path: 'medication', page: () => MedicationPage },
    { name: 'NewMedication', path: 'medication/new', page: () => NewMedicationPage, coversTabs: true },
    { name: 'MedicationReport', path: 'medication/report', page: () => ReportPage, coversTabs: true },
    { name: 'Dose', path: 'medication/dose', page: () => DosePage, coversTabs: true, isOpenToAll: true },
    { name: 'MedicationDetails', path: 'medication/:id', page: () => MedicationDetailsPage },
    { name: 'EditMedication', path: 'medication/:id/edit', page: () => EditMedicationPage, coversTabs: true },
  ],
  useSummary: useMedicationSummary,
};
