import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AlertKeeper } from '../notifications/AlertKeeper';
import { PhoneCalendarKeeper } from '../phoneCalendar/PhoneCalendarKeeper';
import { PhotoKeeper } from '../photos/PhotoKeeper';
import { HolidayKeeper } from '../screens/calendar/HolidayKeeper';
import { MessageAlerts } from '../screens/chat/MessageAlerts';
import { DoseZoneWatch } from '../screens/medication/DoseZoneWatch';

const KEEPERS = [AlertKeeper, MessageAlerts, PhoneCalendarKeeper, PhotoKeeper, DoseZoneWatch, HolidayKeeper];

/** The work that goes on for as long as someone is signed in, whichever page is open. */
export function Keepers(): ReactNode {
  return KEEPERS.map((Keeper, index) => (
    <ErrorBoundary key={index} fallback={null}>
      <Keeper />
    </ErrorBoundary>
  ));
}
