import { decodeTimetable } from '@gleisfunk/timetable';
import bundledSnapshot from '@gleisfunk/timetable/data/berlin.json';
import { Command, Option } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { runCommand } from '../shared/runCommand';
import { readJsonFile } from './jsonFile';
import { publishTimetable } from './publishing/publishTimetable';

async function runPublish(
  file: string,
  { project, force }: { project: string; force: boolean },
): Promise<void> {
  const timetable = decodeTimetable(await readJsonFile(file));
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  console.log(`Project: ${project}${emulatorHost ? ` (emulator at ${emulatorHost})` : ''}`);
  await publishTimetable(getFirestore(initializeApp({ projectId: project })), timetable, {
    bundledTimetable: decodeTimetable(bundledSnapshot),
    force,
    log: console.log,
  });
}

runCommand(
  new Command('npm run timetable:publish --')
    .description('Publishes a snapshot to Firestore, with Application Default Credentials.')
    .argument('<file>', 'snapshot from timetable:import')
    .addOption(
      new Option('--project <id>', 'Firebase project').env('GCLOUD_PROJECT').makeOptionMandatory(),
    )
    .option(
      '--force',
      'publish even if rail stops or many stations vanish, or the city changes',
      false,
    )
    .action(runPublish),
);
