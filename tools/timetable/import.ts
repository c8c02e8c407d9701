import { SingleBar } from 'cli-progress';
import { Command, InvalidArgumentError } from 'commander';
import * as z from 'zod/mini';

import { runCommand } from '../shared/runCommand';
import { readCityConfig } from './cityConfig';
import { formatCount } from './formatSummary';
import { importGtfs } from './gtfs/importGtfs';
import { IMPORT_LIMITS } from './gtfs/limits';
import { writeSnapshot } from './writeSnapshot';

interface ImportCommandOptions {
  gtfs: string;
  output: string;
  cityConfig?: string;
  dataDate?: string;
}

const LIMITS_HELP = `
Limits:
  ${formatCount(IMPORT_LIMITS.maxUnpackedBytes)} bytes unpacked
  ${formatCount(IMPORT_LIMITS.maxStopTimeRowCount)} rows in stop_times.txt
  ${formatCount(IMPORT_LIMITS.maxRowCount)} rows in each other file`;

function parseDate(text: string): string {
  if (!z.iso.date().safeParse(text).success) {
    throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  }
  return text;
}

async function runImport({
  gtfs,
  output,
  cityConfig,
  dataDate,
}: ImportCommandOptions): Promise<void> {
  const city = cityConfig === undefined ? undefined : await readCityConfig(cityConfig);
  const progressBar = new SingleBar({
    format: '{bar} {percentage}% {fileName}',
    noTTYOutput: true,
  });
  progressBar.start(1, 0, { fileName: gtfs });
  const result = await importGtfs(gtfs, {
    city,
    dataDate,
    onProgress: ({ fileName, readBytes, totalBytes }) =>
      progressBar.update(readBytes / totalBytes, { fileName }),
  }).finally(() => progressBar.stop());
  await writeSnapshot(output, result);
}

runCommand(
  new Command('npm run timetable:import --')
    .description('Converts a GTFS feed to a timetable snapshot.')
    .requiredOption('--gtfs <path>', 'GTFS zip or directory')
    .requiredOption('--output <file>', 'snapshot to write; replaced only on success')
    .option('--city-config <file>', 'area, names, colors and attribution (default: the whole feed)')
    .option('--data-date <date>', "YYYY-MM-DD (default: the feed's start date)", parseDate)
    .addHelpText('after', LIMITS_HELP)
    .action(runImport),
);
