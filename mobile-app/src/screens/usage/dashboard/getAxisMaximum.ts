const MIN_AXIS_MAXIMUM = 10;
/** Each has a round half, where the middle grid line is. */
const MULTIPLIERS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8];

/** Returns the smallest round number that is at least `peakValue`. */
export function getAxisMaximum(peakValue: number): number {
  const minimum = Math.max(peakValue, MIN_AXIS_MAXIMUM);
  const magnitude = 10 ** Math.floor(Math.log10(minimum));
  const multiplier = MULTIPLIERS.find((candidate) => candidate * magnitude >= minimum) ?? 10;
  return Math.round(multiplier * magnitude);
}
