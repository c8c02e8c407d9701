export interface ImportLimits {
  /** Of the files that the import reads. */
  maxUnpackedBytes: number;
  /** For `stop_times.txt` and `calendar_dates.txt`, whose rows take little memory. */
  maxScheduleRowCount: number;
  /** For every other file. */
  maxRowCount: number;
}

export const IMPORT_LIMITS: ImportLimits = {
  maxUnpackedBytes: 20_000_000_000,
  maxScheduleRowCount: 200_000_000,
  maxRowCount: 10_000_000,
};
