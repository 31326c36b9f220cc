import { addSampleHousehold } from '../dev/sample';
import { SAMPLE_CALENDAR_ADDRESS } from '../dev/sampleCalendar';
import { memoryStorage } from './support/memoryStorage';
import { startServer } from './support/server';

/** Prints the sample administrator's first pulls, for the phone tests, inside which no server can run. */
async function main() {
  const server = await startServer({ storage: memoryStorage() });
  const { priya } = await addSampleHousehold(server.origin, server.clock.now(), 'Europe/London');
  await priya.post('calendar-feeds', { url: SAMPLE_CALENDAR_ADDRESS });
  console.log(
    JSON.stringify({ own: await priya.ok('GET', '/me/changes'), household: await priya.ok('GET', 'changes') }),
  );
  await server.stop();
}

void main();
