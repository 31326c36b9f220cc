import { spacedCode } from '@porchlight/domain/account/codes';
import dotenv from 'dotenv';
import { openLog } from './config/log';
import { readSettings } from './config/settings';
import { openPostgres } from './models/postgres';
import { Ledger } from './services/ledger';
import { operatorsRecoveryCode } from './services/passwords';
import { realSurroundings } from './surroundings';

/** The operator's command, for someone who has forgotten their password and has no code of their own. */
async function main([email, ...extra]: string[]): Promise<void> {
  if (!email || extra.length > 0) throw new Error('Usage: npm run recovery-code -- EMAIL');
  dotenv.config({ quiet: true });
  const settings = readSettings(process.env);
  const storage = await openPostgres(settings.DATABASE_URL);
  const ledger = new Ledger(realSurroundings({ settings, storage, clock: Date, log: openLog() }));
  try {
    const code = await operatorsRecoveryCode({ storage, ledger }, email);
    console.log(`${spacedCode(code)}\nIt works once, under “Forgot your password?”, and replaces any earlier code.`);
  } finally {
    await storage.close();
  }
}

main(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  console.error(`No code was made. ${error.message || error.code}`);
  process.exit(1);
});
