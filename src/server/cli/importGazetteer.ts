import { resolve } from 'node:path';
import { loadDatabaseUrl, StartupError } from '../config';
import { ImportError } from '../gazetteer/import/importError';
import { importGazetteerFile } from '../gazetteer/import/importFile';
import { closeDatabase, type Database, openDatabase } from '../models/database';

const USAGE = `Usage: npm run gazetteer:import -- FILE...
Imports each OpenStreetMap .osm.pbf or OpenAddresses .csv FILE into the database at DATABASE_URL.`;
const PROGRESS_STEP_PERCENT = 5;

async function importWithProgress(database: Database, path: string): Promise<void> {
  console.log(`Importing ${path}`);
  let printedPercent = 0;
  const summary = await importGazetteerFile(database, path, fraction => {
    const percent = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    if (percent > printedPercent) console.log(`  ${percent}%`);
    printedPercent = percent;
  }).catch((error: Error) => {
    // A query error's own message holds the whole statement; its cause is the database's reason.
    const reason = error instanceof ImportError ? error : error.cause;
    if (!(reason instanceof Error)) throw error;
    throw new StartupError(`Cannot import ${path}: ${reason.message}. Earlier data is unchanged.`);
  });
  const { format } = new Intl.NumberFormat('en');
  console.log(
    `Imported. Addresses: ${format(summary.addressCount)}. Street segments: ${format(summary.streetSegmentCount)}. Skipped for lack of a street name or position: ${format(summary.skippedCount)}.`,
  );
}

async function importFiles(paths: string[]): Promise<void> {
  if (paths.length === 0) throw new StartupError(USAGE);
  const database = await openDatabase(loadDatabaseUrl(process.env));
  try {
    for (const path of paths) {
      // npm runs scripts in the package root, and puts the caller's directory in INIT_CWD.
      await importWithProgress(database, resolve(process.env.INIT_CWD ?? '', path));
    }
  } finally {
    await closeDatabase(database);
  }
}

try {
  const commandArguments = process.argv.slice(2);
  if (commandArguments.includes('--help')) console.log(USAGE);
  else await importFiles(commandArguments);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
