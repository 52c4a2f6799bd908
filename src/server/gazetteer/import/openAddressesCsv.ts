import { pipeline } from 'node:stream';
import { normalizeNumerals } from '@reliefmark/domain';
import { CsvError, parse } from 'csv-parse';
import type { GazetteerFeature } from '../feature';
import { ImportError } from './importError';
import { readBytes, type SourceFile } from './sourceFile';

const HEADER_SEARCH_BYTES = 64 * 1024;
const MAX_ROW_BYTES = 1024 * 1024;
const BATCH_SIZE = 5000;
const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_COLUMNS = ['LON', 'LAT', 'NUMBER', 'STREET'];

interface CsvHeader {
  lineNumber: number;
  delimiter: string;
}

function normalizeColumnName(name: string): string {
  return name.replaceAll('"', '').trim().toUpperCase();
}

/** A spreadsheet can put a title above the header, and uses its locale's delimiter. */
async function findHeader(file: SourceFile): Promise<CsvHeader> {
  const lines = (await readBytes(file, 0, HEADER_SEARCH_BYTES)).toString().split(/\r\n|\r|\n/);
  for (const [index, line] of lines.entries()) {
    const delimiter = DELIMITERS.find(candidate => {
      const names = line.split(candidate).map(normalizeColumnName);
      return REQUIRED_COLUMNS.every(name => names.includes(name));
    });
    if (delimiter) return { lineNumber: index + 1, delimiter };
  }
  throw new ImportError(
    `expected an OpenStreetMap .osm.pbf file, or an uncompressed UTF-8 CSV file whose header has the columns ${REQUIRED_COLUMNS.join(', ')}`,
  );
}

/** Returns a function that converts one data row. An empty coordinate becomes NaN. */
function createRowParser(
  headerCells: string[],
): (cells: string[], rowNumber: number) => GazetteerFeature {
  const names = headerCells.map(normalizeColumnName);
  const columnCount = names.findLastIndex(Boolean) + 1;
  const repeatedName = [...REQUIRED_COLUMNS, 'CITY'].find(
    name => names.indexOf(name) !== names.lastIndexOf(name),
  );
  if (repeatedName) throw new ImportError(`the header has more than one ${repeatedName} column`);

  return (cells, rowNumber) => {
    if (cells.length < columnCount || cells.slice(names.length).some(Boolean)) {
      throw new ImportError(
        `row ${rowNumber} has ${cells.length} columns, expected ${columnCount}; the file is truncated or malformed`,
      );
    }
    const getText = (name: string): string => cells[names.indexOf(name)] ?? '';
    const getDegrees = (name: string, limit: number): number => {
      const text = getText(name).trim();
      if (!text) return NaN;
      const degrees = Number(normalizeNumerals(text).replace(',', '.'));
      if (Math.abs(degrees) <= limit) return degrees;
      throw new ImportError(
        `row ${rowNumber}: ${name} must be decimal degrees from -${limit} to ${limit}, found "${text.slice(0, 40)}"`,
      );
    };
    return {
      lng: getDegrees('LON', 180),
      lat: getDegrees('LAT', 90),
      street: getText('STREET'),
      houseNumber: getText('NUMBER'),
      locality: getText('CITY'),
    };
  };
}

async function* decodeUtf8(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

export async function* readOpenAddressesCsv(file: SourceFile): AsyncGenerator<GazetteerFeature[]> {
  const { lineNumber, delimiter } = await findHeader(file);
  const input = file.handle.createReadStream({ start: 0 });
  const parser = parse({
    delimiter,
    from_line: lineNumber,
    max_record_size: MAX_ROW_BYTES,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  // An error destroys `parser`, whose iterator throws it below.
  pipeline(input, decodeUtf8, parser, () => {});

  let parseRow: ReturnType<typeof createRowParser> | undefined;
  let rowNumber = lineNumber - 1;
  let batch: GazetteerFeature[] = [];
  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      rowNumber += 1;
      if (!parseRow) parseRow = createRowParser(cells);
      else if (cells.some(Boolean)) batch.push(parseRow(cells, rowNumber));
      if (batch.length === BATCH_SIZE) {
        yield batch;
        batch = [];
        file.reportProgress(input.bytesRead / file.sizeBytes);
      }
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw new ImportError('the file is truncated or not UTF-8; save it as "CSV UTF-8"');
    }
    if (!(error instanceof CsvError)) throw error;
    throw new ImportError(`the file is truncated or malformed (${error.message})`);
  }
  yield batch;
}
