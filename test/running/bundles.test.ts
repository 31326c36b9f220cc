import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../dev/sample/family';
import { SAMPLE_CALENDAR_ADDRESS } from '../../dev/sampleCalendar';
import { PASSWORD } from '../support/server';

const inProject = (folder: string) => path.join(__dirname, '../..', folder);
const GIVEAWAYS = [
  SAMPLE_PASSWORD,
  PASSWORD,
  SAMPLE_LOGINS.priya.email,
  SAMPLE_CALENDAR_ADDRESS,
  'Lantern Lane',
  'Harvest Foods',
];

// The phone bundles are there when `npm run build:phone` has been run, as it is in CI.
const builds = [
  'backend/dist',
  'mobile/dist',
  ...['mobile/.expo/phone'].filter((folder) => existsSync(inProject(folder))),
];

it.each(builds)('finds no test login or sample data in %s', (folder) => {
  const scripts = readdirSync(inProject(folder), { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.js'),
  );
  const code = scripts.map((file) => readFileSync(path.join(inProject(folder), file), 'utf8')).join();
  expect([code.includes('Porchlight'), GIVEAWAYS.filter((text) => code.includes(text))]).toEqual([true, []]);
});

it('builds the server from no development or test file', () => {
  const { sources } = JSON.parse(readFileSync(inProject('backend/dist/server.js.map'), 'utf8'));
  expect(sources).toContain('../src/server.ts');
  expect(sources.filter((file) => !/^\.\.\/(src|\.\.\/domain\/src|.*node_modules)\//.test(file))).toEqual([]);
});
