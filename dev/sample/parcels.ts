import type { SampleFamily } from './family';

export async function addParcels({ priya, dan, on }: SampleFamily): Promise<void> {
  await priya.post('parcels', { label: 'Judo suit', trackingNo: 'QM 4820 1736 3GB' });

  const bed = await dan.post('parcels', { label: 'Pepper’s new bed', trackingNo: '1Z84E2A90368215507' });
  await dan.post(`parcels/${bed.id}/set-status`, { status: 'in_transit', at: on(-1, '08:20') });

  const lamp = await priya.post('parcels', { label: 'Reading lamp', carrier: 'other', trackingNo: 'LW-55031' });
  await priya.post(`parcels/${lamp.id}/set-status`, { status: 'in_transit', at: on(-3, '18:05') });
  await dan.post(`parcels/${lamp.id}/set-status`, { status: 'out_for_delivery', at: on(-1, '07:50') });
  await dan.post(`parcels/${lamp.id}/set-status`, { status: 'ready_to_collect', at: on(-1, '16:40') });

  const seeds = await dan.post('parcels', { label: 'Seed potatoes', carrier: 'other', trackingNo: '70419-A' });
  await priya.post(`parcels/${seeds.id}/set-status`, { status: 'delivered', at: on(-2, '11:15') });
}
