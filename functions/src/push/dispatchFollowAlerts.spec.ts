import { randomUUID } from 'node:crypto';

import { seedReport, type ReportSeed } from '@gleisfunk/dev/seed/reports';
import {
  DEFAULT_FOLLOW_ALERT_PREFERENCES,
  HOUR_MS,
  type FollowAlertPreferences,
} from '@gleisfunk/domain';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createPrivateProject } from '../../../tests/support/projects';
import { waitUntil } from '../../../tests/support/waitUntil';
import {
  ALEXANDERPLATZ_ID,
  HERMANNPLATZ_ID,
  NOW,
  readCollection,
  readDocument,
  seedFollowers,
  U8_ID,
} from '../../testing/fixtures';
import { dispatchFollowAlerts } from './dispatchFollowAlerts';
import { FOLLOWER_PAGE_SIZE } from './followerPages';
import type { PushResult } from './PushSender';
import { unconfiguredPushSender } from './unconfiguredPushSender';

jest.mock('firebase-functions/logger');

const LINE = { targetType: 'line', targetId: U8_ID } as const;
const STATION = { targetType: 'station', targetId: HERMANNPLATZ_ID } as const;

let firestore: Firestore;
const send = jest.fn();

beforeEach(async () => {
  ({ firestore } = await createPrivateProject());
  jest.resetAllMocks();
  send.mockResolvedValue('sent');
  await seedNewReport();
});

function seedNewReport(seed: ReportSeed = {}) {
  const defaults = { id: 'report', stationId: HERMANNPLATZ_ID, lineId: U8_ID, authorId: 'author' };
  return seedReport(firestore, { ...defaults, createdAt: NOW, ...seed });
}

function seedFollowerWithAlerts(preferences: Partial<FollowAlertPreferences>) {
  const followAlerts = { ...DEFAULT_FOLLOW_ALERT_PREFERENCES, ...preferences };
  return seedFollowers(firestore, [{ userId: 'rider', profile: { followAlerts } }]);
}

const runDispatch = (now = NOW) => dispatchFollowAlerts({ firestore, now }, { send }, 'report');
const getSentTokens = () => send.mock.calls.map(([token]) => token).sort();

describe('recipients', () => {
  it('are the followers of the line and of the station', async () => {
    await seedFollowers(firestore, [
      { userId: 'line', targets: [LINE] },
      { userId: 'station', targets: [STATION] },
      { userId: 'otherStation', targets: [{ ...STATION, targetId: ALEXANDERPLATZ_ID }] },
    ]);
    await runDispatch();
    expect(getSentTokens()).toEqual(['line', 'station']);
  });

  it('include every device of a follower', async () => {
    await seedFollowers(firestore, [{ userId: 'rider', tokens: ['phone', 'tablet'] }]);
    await runDispatch();
    expect(getSentTokens()).toEqual(['phone', 'tablet']);
  });

  it('include the followers of the station nearest to a map point', async () => {
    await seedNewReport({ stationId: null, lineId: null, pointLat: 52.487, pointLon: 13.425 });
    await seedFollowers(firestore, [{ userId: 'rider', targets: [STATION] }]);
    await runDispatch();
    expect(getSentTokens()).toEqual(['rider']);
  });

  it('are nobody for a map point at no station and without a line', async () => {
    await seedNewReport({ stationId: null, lineId: null, pointLat: 0, pointLon: 0 });
    await seedFollowers(firestore, [{ userId: 'rider' }]);
    await runDispatch();
    expect(getSentTokens()).toEqual([]);
  });

  it('never include the author', async () => {
    await seedFollowers(firestore, [{ userId: 'author' }]);
    await runDispatch();
    expect(getSentTokens()).toEqual([]);
  });

  it('get the text in their own language', async () => {
    await seedFollowers(firestore, [
      { userId: 'german', profile: { locale: 'de' } },
      { userId: 'turkish', profile: { locale: 'tr' } },
    ]);
    await runDispatch();
    expect(Object.fromEntries(send.mock.calls)).toMatchObject({
      german: { reportId: 'report', title: 'Verspätung · U8' },
      turkish: { reportId: 'report', title: 'Gecikme · U8' },
    });
  });

  it.each<[string, Partial<FollowAlertPreferences>, number]>([
    ['push is off', { isPushEnabled: false }, 0],
    ['the type is off', { reportTypes: ['disruption'] }, 0],
    ["the city's hour is quiet", { quietHours: { startHour: 17, endHour: 18 } }, 0],
    ['only the UTC hour is quiet', { quietHours: { startHour: 15, endHour: 16 } }, 1],
  ])('honor the preferences when %s', async (_name, preferences, sendCount) => {
    await seedFollowerWithAlerts(preferences);
    await runDispatch();
    expect(send).toHaveBeenCalledTimes(sendCount);
  });
});

describe('delivery', () => {
  // One single follow shifts the pairs, so that a rider's two follows straddle a page boundary.
  const userIds = Array.from({ length: FOLLOWER_PAGE_SIZE / 2 + 10 }, () => randomUUID()).sort();
  const FIRST_PAGE_USER_COUNT = FOLLOWER_PAGE_SIZE / 2;
  const seedTwoPages = () =>
    seedFollowers(
      firestore,
      userIds.map((userId, index) => ({ userId, targets: index === 0 ? [LINE] : [LINE, STATION] })),
    );

  /** Starts a run whose sends after the first `completedSendCount` never settle, as in a crash. */
  async function interruptDispatch(completedSendCount: number) {
    const stalledSend = jest.fn<Promise<PushResult>, []>(() =>
      stalledSend.mock.calls.length <= completedSendCount
        ? Promise.resolve('sent')
        : new Promise(() => undefined),
    );
    void dispatchFollowAlerts({ firestore, now: NOW }, { send: stalledSend }, 'report');
    await waitUntil(() => stalledSend.mock.calls.length > completedSendCount);
  }

  it('happens once per device across pages, for followers of both line and station', async () => {
    await seedTwoPages();
    await runDispatch();
    expect(getSentTokens()).toEqual(userIds);
  });

  it('does not happen again when the trigger is redelivered after a complete run', async () => {
    await seedTwoPages();
    await runDispatch();
    await runDispatch();
    expect(getSentTokens()).toEqual(userIds);
  });

  it('reaches every follower when the trigger is delivered concurrently', async () => {
    await seedTwoPages();
    await Promise.all([runDispatch(), runDispatch()]);
    expect([...new Set(getSentTokens())]).toEqual(userIds);
  });

  it('does not start while no device has a token', async () => {
    await seedFollowers(firestore, [{ userId: 'rider', tokens: [] }]);
    await runDispatch();
    expect(await readCollection(firestore, 'pushDispatches')).toEqual([]);
  });

  it('repeats the page that an interrupted run was sending', async () => {
    await seedTwoPages();
    await interruptDispatch(1);
    await runDispatch();
    expect(getSentTokens()).toEqual(userIds);
  });

  it('does not repeat a page that an interrupted run has completed', async () => {
    await seedTwoPages();
    await interruptDispatch(FIRST_PAGE_USER_COUNT);
    await runDispatch();
    expect(getSentTokens()).toEqual(userIds.slice(FIRST_PAGE_USER_COUNT));
  });

  it('leaves no uid in the cursor of an interrupted run', async () => {
    await seedTwoPages();
    await interruptDispatch(FIRST_PAGE_USER_COUNT);
    const { cursor } = await readDocument(firestore, 'pushDispatches/report');
    expect(cursor).toMatch(/^[0-9a-f]{1,8}$/);
  });

  it('does not happen when the report has ended before a retry', async () => {
    await seedFollowers(firestore, [{ userId: 'rider' }]);
    await runDispatch(NOW + HOUR_MS);
    expect(getSentTokens()).toEqual([]);
  });
});

describe('failures', () => {
  const readTokens = async () => (await readDocument(firestore, 'pushTokens/rider')).tokens;

  beforeEach(() => seedFollowers(firestore, [{ userId: 'rider', tokens: ['phone', 'tablet'] }]));

  it('remove an invalid token and keep the others', async () => {
    send.mockImplementation(async (token) => (token === 'phone' ? 'invalidToken' : 'sent'));
    await runDispatch();
    expect(await readTokens()).toEqual(['tablet']);
  });

  it('do not recreate the token list of an account that is deleted during the send', async () => {
    send.mockImplementation(async () => {
      await firestore.doc('pushTokens/rider').delete();
      return 'invalidToken';
    });
    await runDispatch();
    expect(await readCollection(firestore, 'pushTokens')).toEqual([]);
  });

  it('of one send repeat only that send', async () => {
    send.mockRejectedValueOnce(new Error('Connection reset'));
    await runDispatch();
    expect(getSentTokens()).toEqual(['phone', 'phone', 'tablet']);
  });

  it('that persist for one token are logged and do not remove it', async () => {
    const error = new Error('Connection reset');
    send.mockImplementation((token) =>
      token === 'phone' ? Promise.reject(error) : Promise.resolve('sent'),
    );
    await runDispatch();
    expect(await readTokens()).toEqual(['phone', 'tablet']);
    expect(logger.error).toHaveBeenCalledWith('1 of 2 sends failed', error);
  });

  it('of every send leave the page to the retry of the trigger', async () => {
    send.mockRejectedValue(new Error('Service unavailable'));
    await expect(runDispatch()).rejects.toThrow('2 of 2 sends failed');
    send.mockReset().mockResolvedValue('sent');
    await runDispatch();
    expect(getSentTokens()).toEqual(['phone', 'tablet']);
  });

  it('include a missing transport, which is logged', async () => {
    await dispatchFollowAlerts({ firestore, now: NOW }, unconfiguredPushSender, 'report');
    expect(logger.warn).toHaveBeenCalledWith(expect.stringContaining('No push transport'));
  });
});
