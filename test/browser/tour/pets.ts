import type { Stop } from './stop';

export const PETS_STOPS: Stop[] = [
  ['pets', '/pets'],
  ['pet-vaccines', '/pets', /^Pepper/],
  ['pet-no-vaccines', '/pets', /^Waffle/],
  ['pet-weight', '/pets', /^Pepper/, /^Weight$/],
  ['pet-one-weight', '/pets', /^Waffle/, /^Weight$/],
  ['pet-no-weight', '/pets', /^Juniper/, /^Weight$/],
  ['pet-booster', '/pets', /^Pepper/, 'Record booster for Leptospirosis'],
  ['pet-vaccine-editor', '/pets', /^Pepper/, /^Rabies.* Given/],
  ['pet-weight-editor', '/pets', /^Pepper/, /^Weight$/, 'Add weight'],
  ['pet-new', '/pets/new'],
  ['pet-editor', '/pets', /^Pepper/, 'Edit pet'],
  ['pet-delete', '/pets', /^Waffle/, 'Edit pet', 'Delete pet'],
];
