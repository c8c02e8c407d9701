import type { Profile } from '@gleisfunk/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { createPrivateProject } from '../../../tests/support/projects';
import { createProfileData, NOW } from '../../testing/fixtures';
import { getWeeklyRanking } from './getWeeklyRanking';

let firestore: Firestore;

beforeEach(async () => {
  ({ firestore } = await createPrivateProject());
});

async function seedScore(userId: string, score: number, profile: Partial<Profile> = {}, at = NOW) {
  const weeklyScore = { userId, weekStart: '2026-07-06', score, updatedAt: new Date(at) };
  await firestore
    .batch()
    .set(firestore.doc(`weeklyScores/2026-07-06_${userId}`), weeklyScore)
    .set(firestore.doc(`profiles/${userId}`), createProfileData({ weeklyOptIn: true, ...profile }))
    .commit();
}

function seedScores(count: number, getProfile: (score: number) => Partial<Profile>) {
  const scores = Array.from({ length: count }, (_, index) => index + 1);
  return Promise.all(scores.map((score) => seedScore(`rider${score}`, score, getProfile(score))));
}

const getRanking = (now = NOW) => getWeeklyRanking({ firestore, now, userId: 'caller' });
const getScores = async (now = NOW) => (await getRanking(now)).entries.map(({ score }) => score);

it("returns only emoji and score, with the caller's row marked", async () => {
  await seedScore('caller', 2, { emoji: '🦉' });
  await seedScore('otherRider', 3, { emoji: '🐙' });
  expect(await getRanking()).toEqual({
    weekStart: '2026-07-06',
    entries: [
      { emoji: '🐙', score: 3, isCaller: false },
      { emoji: '🦉', score: 2, isCaller: true },
    ],
  });
});

it('lists the top 10', async () => {
  await seedScores(12, () => ({}));
  expect(await getScores()).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
});

it('finds opted-in riders behind many who are not', async () => {
  await seedScores(70, (score) => ({ weeklyOptIn: score <= 2 }));
  expect(await getScores()).toEqual([2, 1]);
});

it('removes a rider at once after opting out', async () => {
  await seedScore('caller', 2);
  await firestore.doc('profiles/caller').update({ weeklyOptIn: false });
  expect(await getScores()).toEqual([]);
});

it('skips a score whose profile is deleted', async () => {
  await seedScore('otherRider', 2);
  await firestore.doc('profiles/otherRider').delete();
  expect(await getScores()).toEqual([]);
});

it('ranks the rider who reached an equal score first higher', async () => {
  await seedScore('a', 2, { emoji: '🦉' }, NOW);
  await seedScore('b', 2, { emoji: '🐙' }, NOW - 1);
  expect((await getRanking()).entries.map(({ emoji }) => emoji)).toEqual(['🐙', '🦉']);
});

it('starts over on Monday at 00:00 in the city', async () => {
  await seedScore('caller', 2);
  expect(await getScores(Date.parse('2026-07-12T23:59:59+02:00'))).toEqual([2]);
  expect(await getScores(Date.parse('2026-07-13T00:00:00+02:00'))).toEqual([]);
});
