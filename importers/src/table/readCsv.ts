import { CsvError, type Options, parse } from 'csv-parse/browser/esm/sync';
import { maxBy } from 'es-toolkit';

import { InputError } from '../errors';
import { decodeText } from './decodeText';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './header';
import { toTableRows } from './rows';
import type { HeadersByField, Sheet } from './types';

/** In order of preference. The comma is last because a one-column file has commas in its values. */
const DELIMITERS = [';', '\t', '|', ','];
const SAMPLE_LENGTH = 100_000;

function parseRows(text: string, options: Options): string[][] {
  // The library's own string encoder needs about ten times the memory.
  return parse(new TextEncoder().encode(text), {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    ...options,
  });
}

/** Scores by recognised headers first, then by the number of rows as wide as the header. */
function scoreDelimiter(text: string, delimiter: string, headersByField: HeadersByField): number {
  const rows = toTableRows(
    parseRows(text.slice(0, SAMPLE_LENGTH), { delimiter, skip_records_with_error: true }),
  ).slice(0, HEADER_SEARCH_ROW_COUNT);
  const header = findHeader(rows, headersByField);
  if (!header) return 0;
  const width = header.row.cells.length;
  const alignedRowCount = width > 1 ? rows.filter(({ cells }) => cells.length === width).length : 0;
  return header.fieldCount + alignedRowCount / (HEADER_SEARCH_ROW_COUNT + 1);
}

/** An unclosed quote joins the following rows into one cell, up to the next quote in the file. */
function hasJoinedRows(cells: string[]): boolean {
  return cells.some((cell) => /^"[^"]*[\r\n]/.test(cell));
}

export function readCsv(bytes: Uint8Array, headersByField: HeadersByField): Sheet {
  const text = decodeText(bytes);
  const delimiter =
    maxBy(DELIMITERS, (candidate) => scoreDelimiter(text, candidate, headersByField)) ?? ',';
  try {
    const rows = parseRows(text, { delimiter });
    const joinedIndex = rows.findIndex(hasJoinedRows);
    if (joinedIndex >= 0) throw new InputError('unclosed_quote', { row: joinedIndex + 1 });
    return { name: '', rows: toTableRows(rows) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError('unclosed_quote', { row: Number(error.records) + 1 });
  }
}
