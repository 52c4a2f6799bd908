import Papa from 'papaparse';
import { mapBatches } from './exportSource';

/** Without it Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** What a spreadsheet would convert: a formula, reference `12E-345`, house `12/3`, phone `099123456`. */
const EVALUATED_TEXT = /^(\s*[=+\-@＝＋－＠]|[\t\r]|(\d+E-\d+|\d\d?[-/:][-/:\d]+|0\d+)$)/;

type CellValue = string | number | null;
export type CsvColumn<Row> = readonly [header: string, getValue: (row: Row) => CellValue];

/**
 * Writes CSV for a spreadsheet in `locale`, where a decimal comma implies a semicolon delimiter.
 * Every value is quoted, so that it stays one cell when an import splits at both delimiters.
 */
export async function writeCsv<Row>(
  columns: readonly CsvColumn<Row>[],
  rows: readonly Row[],
  locale: string,
): Promise<string> {
  const hasDecimalComma = new Intl.NumberFormat(locale).format(0.5).includes(',');
  const config = { delimiter: hasDecimalComma ? ';' : ',', newline: LINE_END, quotes: true };

  // Papa's `escapeFormulae` would also escape a negative number with a decimal comma.
  function formatCell(value: CellValue): CellValue {
    if (typeof value === 'number') return hasDecimalComma ? String(value).replace('.', ',') : value;
    return value && EVALUATED_TEXT.test(value) ? `'${value}` : value;
  }

  const header = Papa.unparse([columns.map(([name]) => name)], config);
  const batches = await mapBatches(rows, batch =>
    Papa.unparse(
      batch.map(row => columns.map(column => formatCell(column[1](row)))),
      config,
    ),
  );
  return [BYTE_ORDER_MARK + header, ...batches, ''].join(LINE_END);
}
