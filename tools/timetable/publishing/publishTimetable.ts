import {
  assembleTimetable,
  downloadChunks,
  getChunkPaths,
  getElement,
  MANIFEST_PATH,
  MAX_CHUNK_COUNT,
  splitTimetable,
  supersedesBundled,
  timetableManifestSchema,
  type Timetable,
  type TimetableChunk,
  type TimetableManifest,
} from '@gleisfunk/timetable';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { InputError } from '../../shared/InputError';
import { compareTimetables } from './compareTimetables';

export interface PublishOptions {
  /** What riders use while no published version supersedes it. */
  bundledTimetable: Timetable;
  /** Publishes in spite of violations. */
  force: boolean;
  log(message: string): void;
}

async function downloadTimetable(
  firestore: Firestore,
  manifest: TimetableManifest,
): Promise<Timetable> {
  const chunks = await downloadChunks(manifest, async (path) =>
    (await firestore.doc(path).get()).data(),
  );
  return assembleTimetable(manifest, chunks);
}

/** Logs the difference from the version that riders use, and returns the violations. */
async function reviewChanges(
  firestore: Firestore,
  manifestDocument: DocumentSnapshot,
  timetable: Timetable,
  { bundledTimetable, log }: PublishOptions,
): Promise<string[]> {
  let current = { name: 'the bundled snapshot', timetable: bundledTimetable };
  try {
    const manifest =
      manifestDocument.exists && timetableManifestSchema.parse(manifestDocument.data());
    if (manifest && supersedesBundled(manifest, bundledTimetable.metadata.dataDate)) {
      const name = `the published version ${manifest.version}`;
      current = { name, timetable: await downloadTimetable(firestore, manifest) };
    }
  } catch (error) {
    return [`the published version cannot be read for comparison: ${String(error)}`];
  }
  const { differences, violations } = compareTimetables(current.timetable, timetable);
  log([`Difference from ${current.name}`, ...differences].join('\n  '));
  return violations;
}

/**
 * Uploads and verifies the chunks, then switches the manifest, so readers never see a partial
 * version. Earlier versions stay, which lets a download in progress finish.
 */
export async function publishTimetable(
  firestore: Firestore,
  timetable: Timetable,
  options: PublishOptions,
): Promise<TimetableManifest> {
  const { bundledTimetable, force, log } = options;
  const { manifest, chunks } = splitTimetable(timetable);
  if (chunks.length > MAX_CHUNK_COUNT) {
    throw new InputError(
      `The snapshot needs ${chunks.length} chunks, which exceeds the limit of ${MAX_CHUNK_COUNT}. Import it with a city config that selects fewer lines.`,
    );
  }

  const manifestDocument = await firestore.doc(MANIFEST_PATH).get();
  const violations = await reviewChanges(firestore, manifestDocument, timetable, options);
  if (violations.length > 0) {
    if (!force) {
      throw new InputError(
        ['Nothing was published. Pass --force if this is intended:', ...violations].join('\n  '),
      );
    }
    log(['Overridden by --force', ...violations].join('\n  '));
  }

  for (const [index, path] of getChunkPaths(manifest).entries()) {
    const chunk: TimetableChunk = { schemaVersion: 1, content: getElement(chunks, index) };
    await firestore.doc(path).set(chunk);
  }
  await downloadTimetable(firestore, manifest);

  // Both writes fail if someone else has published since the comparison.
  const { ref, updateTime } = manifestDocument;
  await (updateTime ? ref.update(manifest, { lastUpdateTime: updateTime }) : ref.create(manifest));

  log(`Published version ${manifest.version} (chunks: ${manifest.chunkCount})`);
  const bundledDate = bundledTimetable.metadata.dataDate;
  if (!supersedesBundled(manifest, bundledDate)) {
    log(`Apps and functions ignore it, because their bundled snapshot of ${bundledDate} is newer.`);
  }
  return manifest;
}
