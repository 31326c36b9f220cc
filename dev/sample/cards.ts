import { CARD_COLOURS } from '@porchlight/domain/cards/stores';
import type { SampleFamily } from './family';

export async function addCards({ priya, dan }: SampleFamily): Promise<void> {
  const { Green, Blue, Plum, Orange, Violet } = CARD_COLOURS;
  await dan.post('loyalty-cards', { store: 'Harvest Foods', code: '2950417683205', colour: Green });
  await priya.post('loyalty-cards', { store: 'Bell’s Pharmacy', code: '6331 0472 9958 1164', colour: Blue });
  await priya.post('loyalty-cards', { store: 'Brookfield Library', code: 'A20118004573B', colour: Plum });
  await dan.post('loyalty-cards', { store: 'Fetch & Feed', code: 'FF-208841', format: 'code39', colour: Orange });
  await priya.post('loyalty-cards', {
    store: 'Kiln Coffee',
    code: 'KILN-7741-0926',
    format: 'qr',
    colour: Violet,
    shared: false,
  });
}
