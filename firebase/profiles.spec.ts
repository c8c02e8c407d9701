import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  DEFAULT_FOLLOW_ALERT_PREFERENCES,
  LOCALES,
  NEUTRAL_EMOJI,
  RIDER_EMOJIS,
} from '@gleisfunk/domain';
import { deleteField, doc, setDoc, updateDoc } from 'firebase/firestore';

import { createProfileData } from './testing/clientWrites';
import { setUpRulesProject, type Role } from './testing/rulesProject';

const { getClient, seedDocument } = setUpRulesProject();

describe('creation', () => {
  function createProfile(role: Role, fields = {}) {
    return setDoc(doc(getClient(role), 'profiles', role), createProfileData(fields));
  }

  it.each(RIDER_EMOJIS)('allows the emoji %s', async (emoji) => {
    await assertSucceeds(createProfile('anonymous', { emoji }));
  });

  it.each([
    ['the neutral emoji', { emoji: NEUTRAL_EMOJI }],
    ['a name as the emoji', { emoji: 'Rider' }],
    ['the moderator role', { isModerator: true }],
    ['an extra field', { reliablePoints: 300 }],
  ])('denies %s', async (_name, fields) => {
    await assertFails(createProfile('owner', fields));
  });

  it('denies a signed-out client', async () => {
    await assertFails(createProfile('signedOut'));
  });

  it('denies a deleted account whose token is still valid', async () => {
    await seedDocument('deletionTombstones/owner', {});
    await assertFails(createProfile('owner'));
  });
});

describe('update', () => {
  async function updateProfile(role: Role, changes: object) {
    await seedDocument(
      `profiles/${role}`,
      createProfileData({ isModerator: role === 'moderator' }),
    );
    await updateDoc(doc(getClient(role), 'profiles', role), changes);
  }

  const changeAlerts = (changes: object) => ({
    followAlerts: { ...DEFAULT_FOLLOW_ALERT_PREFERENCES, ...changes },
  });

  it.each(LOCALES)('allows the locale %s', async (locale) => {
    await assertSucceeds(updateProfile('anonymous', { locale }));
  });

  it.each([
    ['consent', { analyticsConsent: true }],
    ['the registration', { isAnonymous: false }],
    ['the weekly opt-in', { weeklyOptIn: true }],
    ['no alert types', changeAlerts({ reportTypes: [] })],
    ['quiet hours', changeAlerts({ quietHours: { startHour: 23, endHour: 0 } })],
  ])('allows %s', async (_name, changes) => {
    await assertSucceeds(updateProfile('owner', changes));
  });

  it.each([
    ['granting the moderator role', { isModerator: true }],
    ['another emoji', { emoji: '🐙' }],
    ['an unknown locale', { locale: 'fr' }],
    ['consent that is not a boolean', { analyticsConsent: 'yes' }],
    ['removing a field', { followAlerts: deleteField() }],
    ['an unknown alert type', changeAlerts({ reportTypes: ['weather'] })],
    ['hour 24', changeAlerts({ quietHours: { startHour: 24, endHour: 6 } })],
    ['an extra alert preference', changeAlerts({ sound: 'bell' })],
  ])('denies %s', async (_name, changes) => {
    await assertFails(updateProfile('owner', changes));
  });

  it.each([{ weeklyOptIn: true }, { isAnonymous: false }])(
    'denies %j to an anonymous rider',
    async (changes) => {
      await assertFails(updateProfile('anonymous', changes));
    },
  );

  it("allows a moderator's preferences", async () => {
    await assertSucceeds(updateProfile('moderator', { locale: 'tr' }));
  });

  it('denies a deleted account whose token is still valid', async () => {
    await seedDocument('deletionTombstones/owner', {});
    await assertFails(updateProfile('owner', { locale: 'tr' }));
  });
});
