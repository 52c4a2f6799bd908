import { open } from 'node:fs/promises';
import type { Database } from '../../models/database';
import { ImportError } from './importError';
import { importFeatures, type ImportSummary } from './importFeatures';
import { readOpenAddressesCsv } from './openAddressesCsv';
import { readOsmPbf } from './osmPbf';
import { isPbfFile } from './pbfBlocks';
import type { SourceFile } from './sourceFile';

/** Imports an OpenStreetMap PBF or an OpenAddresses CSV file, told apart by content. */
export async function importGazetteerFile(
  database: Database,
  path: string,
  reportProgress: SourceFile['reportProgress'] = () => {},
): Promise<ImportSummary> {
  const handle = await open(path).catch(({ code }: NodeJS.ErrnoException) => {
    throw new ImportError(
      code === 'ENOENT' ? 'the file does not exist' : `the file cannot be opened (${code})`,
    );
  });
  try {
    const stats = await handle.stat();
    if (!stats.isFile()) throw new ImportError('the path is not a regular file');
    if (stats.size === 0) throw new ImportError('the file is empty');
    const file = { handle, sizeBytes: stats.size, reportProgress };
    const readFeatures = (await isPbfFile(file)) ? readOsmPbf : readOpenAddressesCsv;
    return await importFeatures(database, readFeatures(file));
  } finally {
    await handle.close();
  }
}
