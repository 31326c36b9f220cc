import { isKnownZone } from '@porchlight/domain/time/zones';
import { placeOfZone, placesMatching } from '../src/screens/households/zonePlaces';

it('offers only time zones that the server accepts', () => {
  const all = placesMatching('');
  expect(all.length).toBeGreaterThan(400);
  expect(all.filter(({ id }) => !isKnownZone(id))).toEqual([]);
});

it.each([
  ['sao paulo', 'America/Sao_Paulo'],
  ['JAPAN', 'Asia/Tokyo'],
  ['Calcutta', 'Asia/Kolkata'],
  ['Europe/London', 'Europe/London'],
  ['utc', 'UTC'],
])('finds %s as %s', (query, id) => expect(placesMatching(query)).toMatchObject([{ id }]));

it('names a zone that is newer than its list', () => {
  expect(placeOfZone('America/Ciudad_Juarez').name).toBe('Ciudad Juarez');
});
