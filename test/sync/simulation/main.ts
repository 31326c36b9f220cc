import { simulate } from './simulate';
import { openStage } from './stage';

/** Runs `count` seeds from `first`. */
async function main(first = 0, count = 10_000) {
  const stage = await openStage();
  let failed = 0;
  for (let seed = first; seed < first + count; seed += 1) {
    await simulate(stage, seed).catch((error) => {
      failed += 1;
      console.error(count === 1 ? error : error.message);
    });
  }
  await stage.server.stop();
  console.log(`${count - failed} seeds passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

void main(...process.argv.slice(2).map(Number));
