import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { runCommand } from '../shared/runCommand';
import { setModeratorRole } from './setModeratorRole';

/** With an empty id, the Admin SDK would change the default project of the credentials. */
function parseProjectId(value: string): string {
  if (value.trim() === '') {
    throw new InvalidArgumentError('The project id is empty.');
  }
  return value;
}

async function changeRole(action: string, email: string, options: { project: string }) {
  const emulatorHost = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  console.log(`Project: ${options.project}${emulatorHost ? ` (emulator at ${emulatorHost})` : ''}`);
  const app = initializeApp({ projectId: options.project });
  const clients = { auth: getAuth(app), firestore: getFirestore(app) };
  const isModerator = action === 'grant';
  const previousUser = await setModeratorRole(clients, email, isModerator);

  const account = `${previousUser.email} (uid ${previousUser.uid})`;
  const wasModerator = previousUser.customClaims?.isModerator === true;
  if (wasModerator === isModerator) {
    console.log(`${account} ${isModerator ? 'already is' : 'is not'} a moderator.`);
  } else {
    console.log(`${isModerator ? 'Granted' : 'Revoked'} the moderator role: ${account}`);
  }
}

runCommand(
  new Command('moderator')
    .description(
      'Grants or revokes the moderator role, with Application Default Credentials.\n' +
        'Example: npm run moderator:grant -- EMAIL --project PROJECT',
    )
    .addArgument(new Argument('<action>', 'set by the npm script').choices(['grant', 'revoke']))
    .argument('<email>', 'e-mail address of a registered account')
    .addOption(
      new Option('--project <id>', 'Firebase project')
        .env('GCLOUD_PROJECT')
        .argParser(parseProjectId)
        .makeOptionMandatory(),
    )
    .action(changeRole),
);
