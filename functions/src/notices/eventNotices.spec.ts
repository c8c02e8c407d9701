import { createNoticeDraft } from '@gleisfunk/domain/src/testing/fixtures';
import { eventNoticeSchema } from '@gleisfunk/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { createPrivateProject } from '../../../tests/support/projects';
import { createRefusalMatcher, NOW, readCollection } from '../../testing/fixtures';
import { deleteEventNotice, saveEventNotice } from './eventNotices';

let firestore: Firestore;

beforeEach(async () => {
  ({ firestore } = await createPrivateProject());
});

const createContext = () => ({ firestore, now: NOW, userId: 'moderator' });
const readNotices = () => readCollection(firestore, 'eventNotices');

function saveNotice(id: string, fields = {}) {
  return saveEventNotice(createContext(), { id, ...createNoticeDraft(fields) });
}

it("stores the notice with its period in the city's time zone", async () => {
  await saveNotice('notice', { date: '2026-07-25' });
  const [notice] = await readNotices();
  expect(eventNoticeSchema.parse({ ...notice, id: 'notice' })).toEqual({
    ...createNoticeDraft({ date: '2026-07-25' }),
    id: 'notice',
    startsAt: Date.parse('2026-07-25T00:00:00+02:00'),
    endsAt: Date.parse('2026-07-26T04:00:00+02:00'),
  });
});

it("does not store the moderator's uid in the public notice", async () => {
  await saveNotice('notice');
  expect(JSON.stringify(await readNotices())).not.toContain('moderator');
});

it('replaces the notice with the same id', async () => {
  await saveNotice('notice', { date: '2026-07-25' });
  await saveNotice('notice', { date: '2026-07-26' });
  expect(await readNotices()).toMatchObject([{ date: '2026-07-26' }]);
});

it('keeps several notices on one day', async () => {
  await saveNotice('first');
  await saveNotice('second');
  expect(await readNotices()).toHaveLength(2);
});

it('refuses an invalid notice, names the field and stores nothing', async () => {
  await expect(saveNotice('notice', { date: '2026-07-07' })).rejects.toMatchObject({
    ...createRefusalMatcher('invalidNotice'),
    message: 'Invalid fields: {"date":"pastDate"}',
  });
  expect(await readNotices()).toEqual([]);
});

it('deletes a notice', async () => {
  await saveNotice('notice');
  await deleteEventNotice(createContext(), { id: 'notice' });
  expect(await readNotices()).toEqual([]);
});

it('logs the save and one of two deletions', async () => {
  await saveNotice('notice');
  await deleteEventNotice(createContext(), { id: 'notice' });
  await deleteEventNotice(createContext(), { id: 'notice' });
  const actions = (await readCollection(firestore, 'moderationLog')).map(({ action }) => action);
  expect(actions.sort()).toEqual(['deleteNotice', 'saveNotice']);
});
