import { LIMITS } from '@porchlight/domain/core/limits';
import { invalid } from '@porchlight/domain/core/refusal';
import { CalendarImports } from '../../api/calendarImport';
import type { ChosenFile } from '../../device/device';
import { useEngine } from '../../state/contexts';
import { useHousehold } from '../../state/household';

export function useImports(): CalendarImports {
  return new CalendarImports(useEngine(), useHousehold().household.id);
}

/** Refuses here what would only be refused after a long upload. */
export async function bytesToImport(file: ChosenFile | null): Promise<ArrayBuffer> {
  if (!file) throw invalid('file', 'Choose a file that ends in .ics.');
  if (file.size > LIMITS.calendarBytes)
    throw invalid('file', `That file is over ${LIMITS.calendarBytes / 2 ** 20} MB. Export a smaller calendar.`);
  return file.bytes();
}
