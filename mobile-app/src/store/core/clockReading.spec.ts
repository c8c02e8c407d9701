import { getElapsedMs } from './clockReading';

const START = { deviceTime: 1000, serverTime: 2000, uptimeMs: 300 };

it.each([
  ['the device time was set forward', { deviceTime: 60, serverTime: 10, uptimeMs: 10 }],
  ['the device time was set back', { deviceTime: -50, serverTime: 10, uptimeMs: 10 }],
  ['the offset was too low at the start', { deviceTime: 10, serverTime: 60, uptimeMs: 10 }],
  ['the offset was too high at the start', { deviceTime: 10, serverTime: -50, uptimeMs: 10 }],
  ['the device slept', { deviceTime: 10, serverTime: 10, uptimeMs: 2 }],
  ['the device rebooted', { deviceTime: 10, serverTime: 10, uptimeMs: -290 }],
  ['the device slept and was set forward', { deviceTime: 60, serverTime: 10, uptimeMs: 2 }],
  ['the device was set back offline', { deviceTime: -50, serverTime: -50, uptimeMs: 10 }],
])('measures 10 ms when %s', (_description, durations) => {
  const end = {
    deviceTime: START.deviceTime + durations.deviceTime,
    serverTime: START.serverTime + durations.serverTime,
    uptimeMs: START.uptimeMs + durations.uptimeMs,
  };

  expect(getElapsedMs(START, end)).toBe(10);
});
