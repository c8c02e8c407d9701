export const NO_ROW = -1;
export const NO_TIME = -1;

const ROWS_PER_BLOCK = 65_536;
const ROW_BYTES = 24;

/** Byte offsets of the 32-bit fields within a row. */
const OFFSETS = {
  stopIndex: 0,
  stopSequence: 4,
  arrivalSeconds: 8,
  departureSeconds: 12,
  lineNumber: 16,
  nextRowIndex: 20,
};

export interface StopTime {
  stopIndex: number;
  stopSequence: number;
  /** Both times are `NO_TIME`, or neither. */
  arrivalSeconds: number;
  departureSeconds: number;
  lineNumber: number;
}

/**
 * Holds all stop times in packed form, as one linked list per trip. GTFS allows any row order, so
 * no trip is complete before the end of the file.
 */
export class StopTimeTable {
  private readonly blocks: DataView[] = [];
  private rowCount = 0;

  /** Prepends `stopTime` to the list at `nextRowIndex` and returns the new head. */
  addRow(stopTime: StopTime, nextRowIndex: number): number {
    const rowIndex = this.rowCount++;
    if (rowIndex % ROWS_PER_BLOCK === 0) {
      this.blocks.push(new DataView(new ArrayBuffer(ROWS_PER_BLOCK * ROW_BYTES)));
    }
    const { block, start } = this.locateRow(rowIndex);
    block.setInt32(start + OFFSETS.stopIndex, stopTime.stopIndex);
    block.setInt32(start + OFFSETS.stopSequence, stopTime.stopSequence);
    block.setInt32(start + OFFSETS.arrivalSeconds, stopTime.arrivalSeconds);
    block.setInt32(start + OFFSETS.departureSeconds, stopTime.departureSeconds);
    block.setInt32(start + OFFSETS.lineNumber, stopTime.lineNumber);
    block.setInt32(start + OFFSETS.nextRowIndex, nextRowIndex);
    return rowIndex;
  }

  /** Returns the rows of the list at `headRowIndex` in the order in which they were added. */
  getRows(headRowIndex: number): StopTime[] {
    const rows: StopTime[] = [];
    let rowIndex = headRowIndex;
    while (rowIndex !== NO_ROW) {
      const { block, start } = this.locateRow(rowIndex);
      rows.push({
        stopIndex: block.getInt32(start + OFFSETS.stopIndex),
        stopSequence: block.getInt32(start + OFFSETS.stopSequence),
        arrivalSeconds: block.getInt32(start + OFFSETS.arrivalSeconds),
        departureSeconds: block.getInt32(start + OFFSETS.departureSeconds),
        lineNumber: block.getInt32(start + OFFSETS.lineNumber),
      });
      rowIndex = block.getInt32(start + OFFSETS.nextRowIndex);
    }
    return rows.reverse();
  }

  private locateRow(rowIndex: number): { block: DataView; start: number } {
    const block = this.blocks[Math.floor(rowIndex / ROWS_PER_BLOCK)];
    if (!block) {
      throw new RangeError(`rowIndex ${rowIndex} is outside a table of ${this.rowCount} rows`);
    }
    return { block, start: (rowIndex % ROWS_PER_BLOCK) * ROW_BYTES };
  }
}
