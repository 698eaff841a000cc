import path from 'node:path';
import { parseArgs } from 'node:util';
import { runDatabaseCommand } from './db/runDatabaseCommand';
import { importOpenSkiData } from './resortImport/importOpenSkiData';

const USAGE = 'Usage: npm run import-resorts -- [--country CODE] [--area ID_OR_NAME]... DIRECTORY';

async function importResorts(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { country: { type: 'string' }, area: { type: 'string', multiple: true } },
    allowPositionals: true,
  });
  const [directoryArgument] = positionals;
  if (directoryArgument === undefined || positionals.length > 1) throw new Error(USAGE);
  // npm runs scripts in the repository root and keeps the caller's directory in INIT_CWD.
  const directory = path.resolve(process.env.INIT_CWD ?? '.', directoryArgument);
  const selection = { areas: values.area, country: values.country?.toUpperCase() };

  await runDatabaseCommand(async (db) => {
    const clock = { getTime: Date.now };
    const resorts = await importOpenSkiData({ db, clock }, directory, selection);
    for (const { id, name, liftCount, slopeCount } of resorts) {
      console.log(`${id}: ${name} (lifts: ${liftCount}, slopes: ${slopeCount})`);
    }
    console.log(`Resorts imported: ${resorts.length}`);
  });
}

importResorts().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
