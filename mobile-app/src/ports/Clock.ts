export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
}
