export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
  /**
   * Returns a monotonic time, which no change of the clock affects. It can pause while the device
   * sleeps and restart from zero, so a difference is only a lower bound of the elapsed time.
   */
  getUptimeMs(): number;
}
