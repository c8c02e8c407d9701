import { HOUR_MS, MINUTE_MS } from '@gleisfunk/domain';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createPrivateProject } from '../support/projects';
import { createOnlineRider } from '../support/reportData';
import {
  DELAY_AHEAD,
  advanceTime,
  getPresented,
  getTrip,
  moveRider,
  receiveReport,
  startTrip,
} from '../support/tripActions';
import { U1_PLAN, U8_PLAN, getLeg } from '../support/tripData';
import { waitUntil } from '../support/waitUntil';

let project;
let rider;

beforeEach(async () => {
  project = await createPrivateProject();
  rider = await createOnlineRider(project);
  await rider.stores.clock.getState().waitForSynchronization();
});

function getActions() {
  return rider.stores.trip.getState();
}

function getCurrentStopName() {
  const { leg, position } = getTrip(rider);
  return leg.stops[position.stopIndex].name;
}

describe('location', () => {
  it('is neither requested nor running before a trip', async () => {
    await flushPromises();
    expect([rider.location.getPromptCount(), rider.location.isTracking()]).toEqual([0, false]);
  });

  it('advances the current stop', async () => {
    await startTrip(rider);
    moveRider(rider, 2);
    expect(getCurrentStopName()).toBe('Heinrich-Heine-Str.');
  });

  it('updates the clock store in place of the timers that Android pauses', async () => {
    await startTrip(rider);
    const { now } = rider.stores.clock.getState();
    rider.clock.advance(MINUTE_MS);
    moveRider(rider, 1, 800);
    expect(rider.stores.clock.getState().now - now).toBeGreaterThanOrEqual(MINUTE_MS);
  });

  it('is ignored at 800 m accuracy, four stops ahead', async () => {
    await startTrip(rider);
    getActions().boardVehicle();
    moveRider(rider, 4, 800);
    expect(getCurrentStopName()).toBe('Alexanderplatz');
  });

  it('does not start for a trip that ends before the prompt is answered', async () => {
    getActions().startTrip({ leg: getLeg(U8_PLAN), nextLeg: null }, 'station');
    getActions().endTrip();
    await flushPromises();
    expect(rider.location.isTracking()).toBe(false);
  });

  it('is not requested again for a second trip after a refusal', async () => {
    rider.location.setPromptAnswer('denied');
    await startTrip(rider);
    getActions().endTrip();
    await startTrip(rider);
    await flushPromises();
    expect(rider.location.getPromptCount()).toBe(1);
  });

  it('starts on return from the system settings', async () => {
    rider.location.setPermission('blocked');
    await startTrip(rider);
    rider.lifecycle.setForeground(false);
    rider.location.setPermission('granted');
    rider.lifecycle.setForeground(true);
    await flushPromises();
    expect(rider.location.isTracking()).toBe(true);
  });
});

it('prompts for notifications on the first trip although Android reports them as denied', async () => {
  rider.notifier.setPermission('denied');
  await startTrip(rider);
  expect(await rider.notifier.getPermission()).toBe('granted');
});

describe.each([
  ['manual', () => getActions().endTrip()],
  ['arrived', () => moveRider(rider, 4)],
  ['timeout', () => advanceTime(rider, 3 * HOUR_MS)],
])('the end of a trip with the reason %s', (reason, endTrip) => {
  it('stops location, cancels the reminder and leaves a summary', async () => {
    await startTrip(rider);
    moveRider(rider, 1);
    endTrip();
    await flushPromises();
    expect(getActions()).toMatchObject({ trip: null, summary: { reason } });
    expect([rider.location.isTracking(), rider.notifier.scheduled.size]).toEqual([false, 0]);
  });
});

it('does not end a trip by the estimate', async () => {
  await startTrip(rider);
  getActions().boardVehicle();
  advanceTime(rider, HOUR_MS);
  expect(getCurrentStopName()).toBe('Alexanderplatz');
});

describe('after a restart', () => {
  beforeEach(() => startTrip(rider, U8_PLAN, U1_PLAN));

  it('the trip continues with its position and planned change', async () => {
    moveRider(rider, 2);
    const trip = getTrip(rider);
    await rider.restart();
    expect(getTrip(rider)).toEqual(trip);
  });

  it('location runs again', async () => {
    await rider.restart(() => rider.location.stopTracking());
    await flushPromises();
    expect(rider.location.isTracking()).toBe(true);
  });

  it('a trip older than 3 hours has ended', async () => {
    await rider.restart(() => rider.clock.advance(4 * HOUR_MS));
    expect(getActions()).toMatchObject({
      trip: null,
      summary: { reason: 'timeout', durationMinutes: 180 },
    });
  });
});

describe('the get-off reminder', () => {
  async function getReminders() {
    await flushPromises();
    return getPresented(rider, 'reminders');
  }

  it('is handed to the system on boarding, for the stop before the exit', async () => {
    await startTrip(rider);
    getActions().boardVehicle();
    await flushPromises();
    const { stops, boardingIndex } = getTrip(rider).leg;
    const seconds = stops[boardingIndex + 3].offsetSeconds - stops[boardingIndex].offsetSeconds;
    expect([...rider.notifier.scheduled.values()]).toMatchObject([
      {
        delayMs: expect.closeTo(seconds * 1000, -4),
        notification: { title: 'Get off at the next stop', body: 'Kottbusser Tor' },
      },
    ]);
  });

  it('is presented once, in place of the scheduled one, when fixes reach that stop', async () => {
    await startTrip(rider);
    [1, 3, 3, 3.5].forEach((stopCount) => moveRider(rider, stopCount));
    await rider.restart();
    expect([(await getReminders()).length, rider.notifier.scheduled.size]).toEqual([1, 0]);
  });

  it('shows only a banner when the system has delivered it', async () => {
    await startTrip(rider);
    getActions().boardVehicle();
    await flushPromises();
    const [{ delayMs }] = rider.notifier.scheduled.values();
    rider.notifier.scheduled.clear();
    advanceTime(rider, delayMs);
    expect(rider.stores.alerts.getState().banner.title).toBe('Get off at the next stop');
    expect(await getReminders()).toEqual([]);
  });

  it('is presented by the app when the system is late', async () => {
    await startTrip(rider);
    getActions().boardVehicle();
    await flushPromises();
    advanceTime(rider, [...rider.notifier.scheduled.values()][0].delayMs);
    expect([(await getReminders()).length, rider.notifier.scheduled.size]).toEqual([1, 0]);
  });

  it('is repeated at the stop before the exit after the train has stood in a tunnel', async () => {
    await startTrip(rider);
    getActions().boardVehicle();
    await flushPromises();
    rider.notifier.scheduled.clear();
    advanceTime(rider, 15 * MINUTE_MS);
    moveRider(rider, 3);
    expect(await getReminders()).toHaveLength(1);
  });

  it('is not repeated while the train stands at the stop before the exit', async () => {
    await startTrip(rider);
    moveRider(rider, 3);
    advanceTime(rider, 5 * MINUTE_MS);
    moveRider(rider, 3);
    expect(await getReminders()).toHaveLength(1);
  });

  it('is followed by one notification for a missed exit, also across a restart', async () => {
    await startTrip(rider);
    getActions().boardVehicle();
    moveRider(rider, 5);
    await rider.restart();
    await flushPromises();
    moveRider(rider, 6);
    expect(await getReminders()).toMatchObject([{ title: 'You’ve passed Kottbusser Tor' }]);
  });

  it('is scheduled again when a fix shows that the estimate ran far ahead', async () => {
    await startTrip(rider);
    getActions().boardVehicle();
    advanceTime(rider, 10 * MINUTE_MS);
    await flushPromises();
    rider.notifier.scheduled.clear();
    moveRider(rider, 1);
    await flushPromises();
    expect(rider.notifier.scheduled.size).toBe(1);
  });

  it('names the planned line before a change', async () => {
    await startTrip(rider, U8_PLAN, U1_PLAN);
    moveRider(rider, 3);
    expect(await getReminders()).toMatchObject([
      { title: 'Change at the next stop', body: 'Kottbusser Tor · U1 toward Warschauer Str.' },
    ]);
  });

  it('can be turned off', async () => {
    rider.stores.tripPreferences.getState().setReminderEnabled(false);
    await startTrip(rider);
    moveRider(rider, 3);
    expect(await getReminders()).toEqual([]);
  });
});

it('lists a repeated trip once among the recent trips, first', async () => {
  for (const plan of [U8_PLAN, U1_PLAN]) {
    await startTrip(rider, plan);
  }
  await rider.restart();
  await startTrip(rider, U8_PLAN);
  expect(rider.stores.tripPreferences.getState().recentTrips).toMatchObject([
    { leg: U8_PLAN },
    { leg: U1_PLAN },
  ]);
});

it('counts the events of a trip', async () => {
  rider.stores.usage.getState().setConsent(true);
  rider.notifier.setPromptAnswer('denied');
  await startTrip(rider, U1_PLAN);
  await startTrip(rider, U8_PLAN, U1_PLAN);
  moveRider(rider, 1);
  await receiveReport(project, rider, DELAY_AHEAD);
  rider.notifier.open({ kind: 'trip' });
  getActions().switchToReplacementBus(getTrip(rider).position.stopIndex);
  getActions().takePlannedChange();
  getActions().boardVehicle();
  moveRider(rider, 3);

  expect(rider.analytics.events.filter(({ name }) => name !== 'deviceActive')).toEqual([
    { name: 'tripStarted', source: 'station', exit: 'open' },
    { name: 'permissionAnswered', permission: 'location', outcome: 'granted' },
    { name: 'permissionAnswered', permission: 'notifications', outcome: 'denied' },
    { name: 'tripEnded', reason: 'replaced' },
    { name: 'tripStarted', source: 'station', exit: 'chosen' },
    { name: 'tripBoarded', source: 'location' },
    { name: 'alertRaised', source: 'trip' },
    { name: 'alertOpened', source: 'trip' },
    { name: 'lineChanged', kind: 'replacementBus' },
    { name: 'lineChanged', kind: 'planned' },
    { name: 'tripEnded', reason: 'arrived' },
  ]);
});

it('erases the trip, recent trips and alerts with the data of the rider', async () => {
  await startTrip(rider);
  moveRider(rider, 1);
  await receiveReport(project, rider, DELAY_AHEAD);
  await rider.stores.account.getState().deleteAccount();
  await waitUntil(() => !rider.location.isTracking());

  const storedValues = [...rider.storage.values].filter(([key]) => key !== 'gleisfunk.reportFeed');
  expect(JSON.stringify(storedValues)).not.toMatch(/U8|Heinrich|Kottbusser/);
});
