import { InputError } from '../../shared/InputError';

const MAX_QUOTED_VALUE_LENGTH = 60;
const MAX_INTEGER = 2 ** 31 - 1;
const ZERO_CODE = '0'.charCodeAt(0);
const INTEGER_PATTERN = /^\d+$/;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const TIME_PATTERN = /^\d{1,3}:[0-5]\d:[0-5]\d$/;
const DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;

/** By column name. An object, because its interned keys make lookups faster than in a `Map`. */
export type ColumnIndexes = Record<string, number>;

/** `column` is a column name, or a position from 1 where the column has no name. */
export function createFeedError(
  fileName: string,
  lineNumber: number,
  column: string | number,
  reason: string,
): InputError {
  return new InputError(`${fileName}, line ${lineNumber}, column ${column}: ${reason}`);
}

export const SPACE_BEFORE_QUOTE_REASON = 'GTFS allows no space before an opening quote';

/** The CSV parser takes the quotes of such a value as part of its text. */
export function hasSpaceBeforeQuote(value: string): boolean {
  return /^\s+"/.test(value);
}

/** Allocates no substring, since a feed has millions of times. */
function parseDigitPair(text: string, index: number): number {
  return (text.charCodeAt(index) - ZERO_CODE) * 10 + text.charCodeAt(index + 1) - ZERO_CODE;
}

/** A row of a GTFS file. Each getter throws an error with the position if its value is invalid. */
export class Row {
  constructor(
    private readonly fileName: string,
    readonly lineNumber: number,
    private readonly columnIndexes: ColumnIndexes,
    private readonly values: string[],
  ) {}

  createError(column: string, expectation: string): InputError {
    const value = JSON.stringify(this.getOptionalText(column).slice(0, MAX_QUOTED_VALUE_LENGTH));
    return createFeedError(
      this.fileName,
      this.lineNumber,
      column,
      `expected ${expectation}, found ${value}`,
    );
  }

  /** Returns an empty string for a blank value and for an absent column. */
  getOptionalText(column: string): string {
    const index = this.columnIndexes[column];
    const value = index === undefined ? '' : (this.values[index] ?? '');
    const text = value.trim();
    if (text.length < value.length && hasSpaceBeforeQuote(value)) {
      throw createFeedError(this.fileName, this.lineNumber, column, SPACE_BEFORE_QUOTE_REASON);
    }
    return text;
  }

  getText(column: string): string {
    const text = this.getOptionalText(column);
    if (text === '') {
      throw this.createError(column, 'a value');
    }
    return text;
  }

  /** Returns an id that is not yet a key of `rowsById`. */
  getUniqueId(column: string, rowsById: ReadonlyMap<string, unknown>): string {
    const id = this.getText(column);
    if (rowsById.has(id)) {
      throw this.createError(column, 'an id that no earlier row has');
    }
    return id;
  }

  /** Returns the element of `rowsById` that the value refers to. */
  getReference<Value>(column: string, rowsById: ReadonlyMap<string, Value>, source: string): Value {
    const value = rowsById.get(this.getOptionalText(column));
    if (value === undefined) {
      throw this.createError(column, `an id from ${source}`);
    }
    return value;
  }

  getInteger(column: string, min = 0, max = MAX_INTEGER): number {
    const text = this.getOptionalText(column);
    const value = Number(text);
    if (!INTEGER_PATTERN.test(text) || value < min || value > max) {
      throw this.createError(column, `an integer from ${min} to ${max}`);
    }
    return value;
  }

  /** Returns a GTFS enumeration value, for which blank means 0. */
  getEnumValue(column: string, max: number): number {
    const text = this.getOptionalText(column);
    return text === '' || text === '0' ? 0 : this.getInteger(column, 0, max);
  }

  getDegrees(column: string, max: number): number {
    const text = this.getOptionalText(column);
    const value = Number(text);
    if (!DECIMAL_PATTERN.test(text) || Math.abs(value) > max) {
      throw this.createError(column, `degrees from -${max} to ${max} with a decimal point`);
    }
    return value;
  }

  /** Returns seconds since the start of the service day, which can exceed 24 hours. */
  getTime(column: string): number {
    return this.parseTime(column, this.getOptionalText(column));
  }

  getOptionalTime(column: string): number | null {
    const text = this.getOptionalText(column);
    return text === '' ? null : this.parseTime(column, text);
  }

  /** Returns midnight UTC. */
  getDate(column: string): Date {
    const text = this.getOptionalText(column);
    const isoDate = text.replace(DATE_PATTERN, '$1-$2-$3');
    const date = new Date(isoDate);
    // `Date` turns February 30 into March 2, and `toJSON` returns null for an invalid date.
    if (!DATE_PATTERN.test(text) || !date.toJSON()?.startsWith(isoDate)) {
      throw this.createError(column, 'a date as YYYYMMDD');
    }
    return date;
  }

  private parseTime(column: string, text: string): number {
    if (!TIME_PATTERN.test(text)) {
      throw this.createError(column, 'a time as HH:MM:SS');
    }
    const hours = text.length === 'HH:MM:SS'.length ? parseDigitPair(text, 0) : parseInt(text, 10);
    return (
      hours * 3600 +
      parseDigitPair(text, text.length - 5) * 60 +
      parseDigitPair(text, text.length - 2)
    );
  }
}
