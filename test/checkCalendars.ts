import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LIMITS } from '@porchlight/domain/core/limits';
import { fitsIn } from '@porchlight/domain/core/text';
import { startServer, type TestServer } from './support/server';

function agrees(wanted, found) {
  const titleCounts = wanted.title !== '' && fitsIn(wanted.title, LIMITS.name);
  return (
    ['start', 'end'].every((edge) => Date.parse(wanted[edge]) === Date.parse(found[edge])) &&
    (wanted.start.length === 10) === found.allDay &&
    (!wanted.uid || wanted.uid === found.externalId) &&
    (!titleCounts || wanted.title === found.title)
  );
}

async function differences(server: TestServer, file: string) {
  const {
    from,
    to,
    viewerZone,
    occurrences: expected,
  } = JSON.parse(readFileSync(file.replace(/\.ics$/, '.expected.json'), 'utf8'));
  const user = await (await server.person()).found('Check', viewerZone);
  const { record } = await user.ok<any>('POST', 'calendar-feeds/file', readFileSync(file));
  const { summary } = await user.ok<any>('POST', 'calendar-feeds/file', readFileSync(file));
  const { occurrences } = await user.ok<any>(
    'GET',
    `occurrences?${new URLSearchParams({ from, to, zone: viewerZone })}`,
  );
  const missing = expected.filter((wanted) => {
    const index = occurrences.findIndex((found) => agrees(wanted, found));
    return index < 0 || !occurrences.splice(index, 1);
  });
  const found = [
    ...missing.slice(0, 3).map((each) => `missing ${JSON.stringify(each)}`),
    ...occurrences.slice(0, 3).map((each) => `extra ${JSON.stringify(each)}`),
    ...(summary.added + summary.updated + summary.removed > 0
      ? [`a second import gave ${JSON.stringify(summary)}`]
      : []),
  ];
  return found.length > 0 ? [...found, ...record.skips.slice(0, 3).map((skip) => `skipped: ${skip.reason}`)] : [];
}

/** Imports each NAME.ics in a folder through the API, and compares its occurrences with NAME.expected.json. */
async function main(folder?: string) {
  if (!folder) throw new Error('Name a folder: npm run check:calendars -- FOLDER');
  const server = await startServer();
  const files = readdirSync(folder).filter((name) => name.endsWith('.ics'));
  let right = 0;
  for (const name of files) {
    const found = await differences(server, path.join(folder, name)).catch((error) => [error.message]);
    if (found.length === 0) right += 1;
    else console.log([name, ...found].join('\n  '));
  }
  await server.stop();
  console.log(`${right} of ${files.length} calendars are right`);
  process.exitCode = right === files.length ? 0 : 1;
}

void main(process.argv[2]);
