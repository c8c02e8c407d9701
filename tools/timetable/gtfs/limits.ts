export interface ImportLimits {
  /** Of the files that the import reads. */
  maxUnpackedBytes: number;
  /** For `stop_times.txt`, whose rows take little memory. */
  maxStopTimeRowCount: number;
  /** For every other file. */
  maxRowCount: number;
}

export const IMPORT_LIMITS: ImportLimits = {
  maxUnpackedBytes: 20_000_000_000,
  maxStopTimeRowCount: 200_000_000,
  maxRowCount: 10_000_000,
};
