import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { PROJECT_ID } from '@gleisfunk/dev/emulators/config';
import { profileSchema } from '@gleisfunk/domain';

import { createPrivateProject, type TestProject } from '../../tests/support/projects';
import { setModeratorRole } from './setModeratorRole';

let project: TestProject;
let email: string;
let userId: string;

beforeEach(async () => {
  project = await createPrivateProject();
  email = `${randomUUID()}@example.com`;
  userId = (await project.auth.createUser({ email })).uid;
});

const readClaims = async () => (await project.auth.getUser(userId)).customClaims;
const readProfile = async () => (await project.firestore.doc(`profiles/${userId}`).get()).data();

describe('setModeratorRole', () => {
  it('sets the claim and creates a valid profile for an account without one', async () => {
    await setModeratorRole(project, email, true);
    expect(await readClaims()).toEqual({ isModerator: true });
    expect(profileSchema.parse(await readProfile()).isModerator).toBe(true);
  });

  it('keeps the other claims and profile fields', async () => {
    await project.auth.setCustomUserClaims(userId, { team: 'support' });
    await project.firestore.doc(`profiles/${userId}`).set({ locale: 'tr', isModerator: false });
    await setModeratorRole(project, email, true);
    expect(await readClaims()).toEqual({ team: 'support', isModerator: true });
    expect(await readProfile()).toEqual({ locale: 'tr', isModerator: true });
  });

  it('revokes the role in the claim and the profile', async () => {
    await setModeratorRole(project, email, true);
    await setModeratorRole(project, email, false);
    expect(await readClaims()).toEqual({ isModerator: false });
    expect(await readProfile()).toMatchObject({ isModerator: false });
  });

  it('accepts an address with capitals and a trailing space', async () => {
    expect(await setModeratorRole(project, `${email.toUpperCase()} `, true)).toBe(userId);
  });
});

describe('npm run moderator:grant', () => {
  function runGrant(address: string) {
    const parameters = [
      'run',
      '--silent',
      'moderator:grant',
      '--',
      address,
      '--project',
      PROJECT_ID,
    ];
    return spawnSync('npm', parameters, { encoding: 'utf8', env: process.env });
  }

  it('names the project that it changes', async () => {
    expect(runGrant(email).stdout).toContain(`Project: ${PROJECT_ID}`);
    expect(await readClaims()).toEqual({ isModerator: true });
  });

  it.each([
    ['nobody@example.com', 'No account has the email nobody@example.com'],
    ['nobody', 'email nobody is not a valid address'],
  ])('fails for %s with one line', (address, message) => {
    const { status, stderr } = runGrant(address);
    expect(status).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(message)]);
  });
});
