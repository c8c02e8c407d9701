import { Argument, Command, Option } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { runCommand } from '../timetable/runCommand';
import { setModeratorRole } from './setModeratorRole';

runCommand(
  new Command('moderator')
    .description('Grants or revokes the moderator role, with Application Default Credentials.')
    .addArgument(new Argument('<action>', 'set by the npm script').choices(['grant', 'revoke']))
    .argument('<email>', 'e-mail address of a registered account')
    .addOption(
      new Option('--project <id>', 'Firebase project').env('GCLOUD_PROJECT').makeOptionMandatory(),
    )
    .action(async (action: string, email: string, { project }: { project: string }) => {
      console.log(`Project: ${project}`);
      const app = initializeApp({ projectId: project });
      const isModerator = action === 'grant';
      await setModeratorRole(
        { auth: getAuth(app), firestore: getFirestore(app) },
        email,
        isModerator,
      );
      console.log(
        isModerator
          ? `Granted the moderator role to ${email}. It applies from their next sign-in or token refresh.`
          : `Revoked the moderator role of ${email}. The server refuses them from now on.`,
      );
    }),
);
