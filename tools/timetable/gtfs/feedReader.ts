import { InputError } from '../../shared/InputError';
import { addToTotal, sumBy } from '../builder/aggregates';
import type { ImportLimits } from './limits';
import { REQUIRED_FILE_NAMES, type Feed, type FeedFileName } from './openFeed';
import { readCsv } from './readCsv';
import type { Row } from './Row';

export interface ImportProgress {
  fileName: string;
  readBytes: number;
  totalBytes: number;
}

export interface FeedReader {
  /** Reads no row if the feed lacks the file. */
  readRows(
    fileName: FeedFileName,
    requiredColumns: string[],
    onRow: (row: Row) => void,
  ): Promise<void>;
  countOmission(description: string): void;
  /** Counts by description. */
  omissions: Map<string, number>;
}

/** Throws before reading anything if the feed exceeds `limits.maxUnpackedBytes`. */
export function createFeedReader(
  feed: Feed,
  limits: ImportLimits,
  onProgress?: (progress: ImportProgress) => void,
): FeedReader {
  const totalBytes = sumBy(feed.files.values(), ({ byteCount }) => byteCount);
  if (totalBytes > limits.maxUnpackedBytes) {
    throw new InputError(
      `The feed unpacks to ${totalBytes} bytes, which exceeds the limit of ${limits.maxUnpackedBytes}`,
    );
  }
  const omissions = new Map<string, number>();
  let readBytes = 0;

  return {
    omissions,
    countOmission: (description) => addToTotal(omissions, description, 1),
    async readRows(fileName, requiredColumns, onRow) {
      const file = feed.files.get(fileName);
      if (!file) {
        return;
      }
      const isStopTimes = fileName === 'stop_times.txt';
      const rowCount = await readCsv(file.readBytes(), {
        fileName,
        requiredColumns,
        maxRowCount: isStopTimes ? limits.maxStopTimeRowCount : limits.maxRowCount,
        onRow,
        onBytesRead(byteCount) {
          readBytes += byteCount;
          onProgress?.({ fileName, readBytes, totalBytes });
        },
      });
      if (rowCount === 0 && REQUIRED_FILE_NAMES.some((name) => name === fileName)) {
        throw new InputError(`${fileName} has no rows`);
      }
    },
  };
}
