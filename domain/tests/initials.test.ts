import { initialsAmong } from '../src/households/initials';

it.each([
  [
    ['Ada', 'ben', '🦊 Cub'],
    ['A', 'B', '🦊'],
  ],
  [
    ['Sam Neill', 'Siobhán Neill', 'Zoë'],
    ['Sa', 'Si', 'Z'],
  ],
  [
    ['Sam Jones', 'Sam de Vere'],
    ['SJ', 'SV'],
  ],
  [
    ['Sam', 'Sara'],
    ['Sm', 'Sr'],
  ],
  [
    ['Sam', 'Sam'],
    ['S', 'S'],
  ],
])('marks %j as %j', (names, marks) => expect(names.map((name) => initialsAmong(names, name))).toEqual(marks));
