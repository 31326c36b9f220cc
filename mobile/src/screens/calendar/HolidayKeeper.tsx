import { mayOpen } from '@porchlight/domain/core/modules';
import type { ReactNode } from 'react';
import { useEngine } from '../../state/contexts';
import { useDates } from '../../state/dates';
import { useChosenHouseholdId, useHouseholdById } from '../../state/household';
import { useHolidaysOf, yearOf } from './useHolidays';

/** Fetches this year's holidays and next year's before the calendar is opened, so that they are there offline. */
export function HolidayKeeper(): ReactNode {
  const [householdId] = useChosenHouseholdId();
  const open = useHouseholdById(householdId, useEngine().userId);
  const household = open && mayOpen(open.me, 'calendar') ? open.household : undefined;
  const year = yearOf(useDates().today);
  useHolidaysOf(household, year);
  useHolidaysOf(household, year + 1);
  return null;
}
