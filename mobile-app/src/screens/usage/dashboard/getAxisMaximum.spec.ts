import { getAxisMaximum } from './getAxisMaximum';

it.each([
  [0, 10],
  [11, 12],
  [100, 100],
  [130, 160],
  [731, 800],
  [801, 1000],
])('rounds the peak %d up to %d', (peakValue, expected) => {
  expect(getAxisMaximum(peakValue)).toBe(expected);
});
