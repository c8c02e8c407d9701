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
    expect(await setModeratorRole(project, `${email.toUpperCase()} `, true)).toMatchObject({
      uid: userId,
    });
  });

  it('changes the profile only after the claim', async () => {
    jest.spyOn(project.auth, 'setCustomUserClaims').mockRejectedValueOnce(new Error('unavailable'));
    await expect(setModeratorRole(project, email, true)).rejects.toThrow('unavailable');
    expect(await readProfile()).toBeUndefined();
  });
});

describe('the npm scripts', () => {
  function runScript(action: string, address: string, projectId = PROJECT_ID) {
    const parameters = [
      'run',
      '--silent',
      `moderator:${action}`,
      '--',
      address,
      '--project',
      projectId,
    ];
    return spawnSync('npm', parameters, { encoding: 'utf8', env: process.env });
  }

  it('grants the role and names the project that it changes', async () => {
    expect(runScript('grant', email).stdout).toContain(`Project: ${PROJECT_ID} (emulator at`);
    expect(await readClaims()).toEqual({ isModerator: true });
  });

  it('revokes the role', async () => {
    await setModeratorRole(project, email, true);
    expect(runScript('revoke', email).stdout).toContain(`Revoked the moderator role: ${email}`);
    expect(await readClaims()).toEqual({ isModerator: false });
  });

  it('says so when the account to revoke is not a moderator', () => {
    expect(runScript('revoke', email).stdout).toContain('is not a moderator');
  });

  it('refuses an empty project id', () => {
    const { status, stderr } = runScript('grant', email, '');
    expect(status).toBe(1);
    expect(stderr).toContain('The project id is empty');
  });

  it.each([
    ['nobody@example.com', 'No account has the email nobody@example.com'],
    ['nobody', 'email "nobody" is not a valid address'],
  ])('fails for %s with one line', (address, message) => {
    const { status, stderr } = runScript('grant', address);
    expect(status).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(message)]);
  });
});
