import { Readable } from 'node:stream';

import Papa from 'papaparse';

import { InputError } from '../../shared/InputError';
import { decodeUtf8 } from './decodeUtf8';
import {
  createFeedError,
  hasSpaceBeforeQuote,
  Row,
  SPACE_BEFORE_QUOTE_REASON,
  type ColumnIndexes,
} from './Row';

/** Bounds the text that an unclosed quote or a file without line breaks makes the parser buffer. */
const MAX_ROW_LENGTH = 1_000_000;

export interface CsvOptions {
  fileName: string;
  requiredColumns: string[];
  maxRowCount: number;
  onBytesRead(byteCount: number): void;
  onRow(row: Row): void;
}

function parseHeader(
  values: string[],
  lineNumber: number,
  { fileName, requiredColumns }: CsvOptions,
): ColumnIndexes {
  const paddedIndex = values.findIndex(hasSpaceBeforeQuote);
  if (paddedIndex >= 0) {
    throw createFeedError(fileName, lineNumber, paddedIndex + 1, SPACE_BEFORE_QUOTE_REASON);
  }
  const columns = values.map((value) => value.trim());
  for (const [index, column] of columns.entries()) {
    const separator = /[;\t\r]/.exec(column)?.[0];
    if (separator) {
      const reason = `found ${JSON.stringify(separator)}, but GTFS separates values by commas and rows by LF or CRLF`;
      throw createFeedError(fileName, lineNumber, index + 1, reason);
    }
    if (column !== '' && columns.indexOf(column) < index) {
      throw createFeedError(fileName, lineNumber, column, 'the header has this column twice');
    }
  }
  const missingColumn = requiredColumns.find((column) => !columns.includes(column));
  if (missingColumn !== undefined) {
    const reason = `missing in the header, which starts with "${columns[0]}" (names are case-sensitive)`;
    throw createFeedError(fileName, lineNumber, missingColumn, reason);
  }
  return Object.fromEntries(columns.map((column, index) => [column, index]));
}

function isBlank(value: string): boolean {
  return value.trim() === '';
}

function countLineBreaks(values: string[]): number {
  return values.reduce(
    (count, value) => (value.includes('\n') ? count + value.split('\n').length - 1 : count),
    0,
  );
}

/**
 * Streams a UTF-8 CSV file to `onRow` and resolves to the row count. Skips blank rows. Absent
 * trailing values count as blank.
 */
export function readCsv(bytes: AsyncIterable<Buffer>, options: CsvOptions): Promise<number> {
  const { fileName, maxRowCount, onBytesRead, onRow } = options;
  let header: { columnIndexes: ColumnIndexes; columnCount: number } | undefined;
  let lineNumber = 1;
  let rowCount = 0;
  let bufferedLength = 0;

  function handleValues(values: string[]): void {
    if (!header) {
      header = {
        columnIndexes: parseHeader(values, lineNumber, options),
        columnCount: values.length,
      };
      return;
    }
    const { columnIndexes, columnCount } = header;
    if (values.length > columnCount && !values.slice(columnCount).every(isBlank)) {
      const reason = `expected ${columnCount} values, found ${values.length}; a value with a comma needs quotes`;
      throw createFeedError(fileName, lineNumber, columnCount + 1, reason);
    }
    if (++rowCount > maxRowCount) {
      throw new InputError(`${fileName} exceeds the limit of ${maxRowCount} rows`);
    }
    onRow(new Row(fileName, lineNumber, columnIndexes, values));
  }

  function handleChunk({ data, errors }: Papa.ParseResult<string[]>): void {
    for (const [index, values] of data.entries()) {
      if (errors[0]?.row === index) {
        const column = values.findIndex((value) => /["\n]/.test(value)) + 1 || values.length;
        throw createFeedError(fileName, lineNumber, column, errors[0].message);
      }
      if (!values.every(isBlank)) {
        handleValues(values);
      }
      lineNumber += 1 + countLineBreaks(values);
      bufferedLength = 0;
    }
    if (bufferedLength > MAX_ROW_LENGTH) {
      const reason = `the row exceeds ${MAX_ROW_LENGTH} characters; check for an unclosed quote`;
      throw createFeedError(fileName, lineNumber, 1, reason);
    }
  }

  const text = Readable.from(decodeUtf8(bytes, fileName, onBytesRead));
  text.on('data', (chunk: string) => {
    bufferedLength += chunk.length;
  });
  return new Promise<number>((resolve, reject) => {
    // The CR of a CRLF is trimmed with the last value, so a file can mix line endings.
    Papa.parse<string[]>(text, {
      delimiter: ',',
      newline: '\n',
      chunk: handleChunk,
      complete: () => resolve(rowCount),
      error: (error) =>
        reject(
          error instanceof InputError
            ? error
            : new InputError(`${fileName}, line ${lineNumber} or later: ${error.message}`, {
                cause: error,
              }),
        ),
    });
  }).finally(() => text.destroy());
}
