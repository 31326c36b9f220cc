import type { Draft } from '../core/draft';
import { counted } from '../core/text';
import type { Medication } from './medication';

export function needsRefill({ stock, lowStock, stoppedAt }: Medication): boolean {
  return stoppedAt === null && stock !== null && stock <= lowStock;
}

/** "about 6 weeks", rounded down so that it never promises too much. Null where there is no telling. */
export function stockLasts({ stock, times }: Pick<Medication, 'stock' | 'times'>): string | null {
  if (!stock || times.length === 0) return null;
  const days = Math.floor(stock / times.length);
  if (days < 1) return 'less than a day';
  if (days < 14) return `about ${counted(days, 'day')}`;
  return `about ${days < 90 ? counted(Math.floor(days / 7), 'week') : counted(Math.floor(days / 30), 'month')}`;
}

/** Sends the Refill notice if the stock is low and it hasn't gone yet. */
export function noticeIfLow(draft: Draft, medication: Medication): Medication {
  if (medication.refillNoticeSent || !needsRefill(medication)) return medication;
  const { id, userId, name, stock } = medication;
  draft.notify([userId], {
    kind: 'refill',
    title: `Refill ${name}`,
    body: stock ? `You have ${counted(stock, 'dose')} left.` : 'You have none left.',
    link: { householdId: null, page: 'MedicationDetails', params: { id } },
  });
  return { ...medication, refillNoticeSent: true };
}

/** After the person has set the count or the threshold. Only this, and not a corrected dose, allows another notice. */
export function recounted(draft: Draft, medication: Medication, stockBefore: number | null): Medication {
  const { stock, fullStock, refillNoticeSent } = medication;
  return noticeIfLow(draft, {
    ...medication,
    fullStock: stock !== null && stock > (stockBefore ?? 0) ? stock : fullStock,
    refillNoticeSent: refillNoticeSent && needsRefill(medication),
  });
}
