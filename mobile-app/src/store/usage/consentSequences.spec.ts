import {
  HOUR_MS,
  mergeUsageCounts,
  MINUTE_MS,
  USAGE_COUNTERS,
  type UsageCounts,
} from '@gleisfunk/domain';
import fc from 'fast-check';

import { SERVER_MODES } from '../../services/usage/testing/fakeUsageServer';
import { createUsageDevice } from '../../../testing/createUsageDevice';

/** Early enough that no sequence reaches midnight. */
const START_TIME = Date.parse('2027-01-11T00:00:00Z');
const PARAMETERS = { seed: 20270111, numRuns: 1000 };
const ACTIVE_KEY = 'deviceActive:de:android';
/** Only the gate counts `deviceActive`. */
const FEATURE_COUNTERS = USAGE_COUNTERS.filter(({ event }) => event.name !== 'deviceActive');

const stepArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('track'),
      counter: fc.constantFrom(...FEATURE_COUNTERS),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({ kind: fc.constantFrom('grant', 'withdraw', 'restart', 'background') }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ kind: fc.constant('wait'), minuteCount: fc.constantFrom(0, 1, 5) }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('signIn'),
      isRegistered: fc.boolean(),
      analyticsConsent: fc.boolean(),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('setServerMode'),
      mode: fc.constantFrom(...SERVER_MODES),
    }),
  },
);
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Device = Awaited<ReturnType<typeof createUsageDevice>>;

/** Only `wait` and `restart` yield, so the other steps also hit a send that is under way. */
function runStep(device: Device, step: Step): Promise<unknown> | void {
  switch (step.kind) {
    case 'track':
      return device.track(step.counter.event);
    case 'grant':
    case 'withdraw':
      return device.setConsent(step.kind === 'grant');
    case 'restart':
      return device.restart();
    case 'background':
      device.lifecycle.setForeground(false);
      return device.lifecycle.setForeground(true);
    case 'wait':
      return jest.advanceTimersByTimeAsync(step.minuteCount * MINUTE_MS);
    case 'signIn':
      return device.signIn('user', step);
    case 'setServerMode':
      device.server.mode = step.mode;
  }
}

/** Runs `steps`, and calls `observeDevice` before each one and after the last. */
async function runSequence(
  steps: Step[],
  observeDevice: (device: Device, hasConsent: boolean, nextStep?: Step) => void,
) {
  jest.useFakeTimers({ now: START_TIME });
  const device = await createUsageDevice();
  let hasConsent = false;
  for (const step of steps) {
    observeDevice(device, hasConsent, step);
    const result = runStep(device, step);
    if (result !== undefined) {
      await result;
    }
    hasConsent = step.kind === 'grant' || (hasConsent && step.kind !== 'withdraw');
  }
  device.server.mode = 'accept';
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  observeDevice(device, hasConsent);
  return device;
}

afterEach(() => jest.useRealTimers());

describe('any sequence of grant, withdraw, track, restart and sign-in', () => {
  it('stores, holds and sends nothing while there is no consent', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      let allowedRequestCount = 0;
      await runSequence(steps, (device, hasConsent) => {
        if (hasConsent) {
          allowedRequestCount = device.server.requests.length;
          return;
        }
        expect(device.storage.values.size).toBe(0);
        expect(device.getState().pendingCounts).toEqual({});
        expect(device.server.requests).toHaveLength(allowedRequestCount);
      });
    });
    await fc.assert(property, PARAMETERS);
  });

  it('delivers each event under consent once, unless a withdrawal came before its batch', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      let expected: UsageCounts = {};
      // Whether the running app has seen the server confirm the device's `deviceActive`.
      let isActiveDayConfirmed = false;
      const { server } = await runSequence(steps, (device, hasConsent, nextStep) => {
        const totals = device.server.getTotals();
        expect(
          Object.entries(totals).filter(([key, count]) => count > (expected[key] ?? 0)),
        ).toEqual([]);
        if (hasConsent) {
          isActiveDayConfirmed = !(ACTIVE_KEY in device.getState().pendingCounts);
        }
        if (nextStep?.kind === 'restart') {
          isActiveDayConfirmed = false;
        } else if (nextStep?.kind === 'withdraw') {
          expected = totals;
        } else if (nextStep?.kind === 'track' && hasConsent) {
          expected = mergeUsageCounts([expected, { [nextStep.counter.key]: 1 }]);
        } else if (nextStep?.kind === 'grant' && !hasConsent && !isActiveDayConfirmed) {
          expected = mergeUsageCounts([expected, { [ACTIVE_KEY]: 1 }]);
        }
      });
      expect(server.getTotals()).toEqual(expected);
    });
    await fc.assert(property, PARAMETERS);
  });
});
