import type { SampleFamily } from './family';
import { PICTURES, uploadPicture } from './pictures';

/** Days from today, and kilograms. */
// prettier-ignore
const PEPPERS_WEIGHTS = [[-172, 15.6], [-140, 15.9], [-118, 16.5], [-71, 16.4], [-38, 17], [-4, 17.2]] as const;

export async function addPets({ priya, dan, nell, on }: SampleFamily): Promise<void> {
  const photoPath = await uploadPicture(priya, PICTURES.dog);
  const { id: petId } = await priya.post('pets', { name: 'Pepper', species: 'Dog', birthDate: on(-1580), photoPath });
  await priya.post('vaccines', { petId, name: 'Leptospirosis', givenOn: on(-722), nextDue: on(-357) });
  await dan.post('vaccines', { petId, name: 'Leptospirosis', givenOn: on(-353), nextDue: on(12) });
  await priya.post('vaccines', { petId, name: 'Rabies', givenOn: on(-500), nextDue: on(596) });
  for (const [days, kg] of PEPPERS_WEIGHTS) await dan.post('weight-entries', { petId, date: on(days), kg });

  const cat = await priya.post('pets', { name: 'Juniper', species: 'Cat', birthDate: on(-2700) });
  await dan.post('vaccines', { petId: cat.id, name: 'Cat flu', givenOn: on(-370), nextDue: on(-5) });

  const hamster = await priya.post('pets', { name: 'Waffle', species: 'Hamster', birthDate: on(-160) });
  await nell.post('weight-entries', { petId: hamster.id, date: on(-2), kg: 0.035 });
}
