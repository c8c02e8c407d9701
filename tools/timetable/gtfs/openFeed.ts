import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { crc32 } from 'node:zlib';

import { openPromise, type Entry, type ZipFile } from 'yauzl';

import { InputError } from '../../shared/InputError';

export const REQUIRED_FILE_NAMES = [
  'agency.txt',
  'stops.txt',
  'routes.txt',
  'trips.txt',
  'stop_times.txt',
] as const;
const OPTIONAL_FILE_NAMES = [
  'calendar.txt',
  'calendar_dates.txt',
  'frequencies.txt',
  'transfers.txt',
  'feed_info.txt',
] as const;
const FILE_NAMES: readonly string[] = [...REQUIRED_FILE_NAMES, ...OPTIONAL_FILE_NAMES];

export type FeedFileName = (typeof REQUIRED_FILE_NAMES | typeof OPTIONAL_FILE_NAMES)[number];

interface FeedFile {
  path: string;
  /** Unpacked. For a zip, yauzl fails the stream if the content exceeds this declared size. */
  byteCount: number;
  readBytes(): AsyncIterable<Buffer>;
}

interface Container {
  files: FeedFile[];
  close(): void;
}

export interface Feed {
  /** By file name. Holds only the files that the import reads. */
  files: Map<string, FeedFile>;
  close(): void;
}

function isFeedFile(path: string): boolean {
  return FILE_NAMES.includes(basename(path));
}

async function openDirectory(directory: string): Promise<Container> {
  const paths = (await readdir(directory, { recursive: true })).filter(isFeedFile);
  const files = paths.map(async (path) => ({
    path,
    byteCount: (await stat(join(directory, path))).size,
    readBytes: () => createReadStream(join(directory, path)),
  }));
  return { files: await Promise.all(files), close: () => {} };
}

/** Verifies the CRC-32, which yauzl does not: a damaged entry can inflate to plausible values. */
async function* readZipEntry(zip: ZipFile, entry: Entry): AsyncIterable<Buffer> {
  let checksum = 0;
  const bytes: AsyncIterable<Buffer> = await zip.openReadStreamPromise(entry);
  for await (const chunk of bytes) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) {
    throw new InputError(`${entry.fileName} fails its CRC-32 check, so the zip is damaged`);
  }
}

async function openZip(zipPath: string): Promise<Container> {
  const zip = await openPromise(zipPath, { autoClose: false });
  const files: FeedFile[] = [];
  for await (const entry of zip.eachEntry()) {
    if (isFeedFile(entry.fileName)) {
      const readBytes = () => readZipEntry(zip, entry);
      files.push({ path: entry.fileName, byteCount: entry.uncompressedSize, readBytes });
    }
  }
  return { files, close: () => zip.close() };
}

async function openContainer(path: string): Promise<Container> {
  try {
    return await ((await stat(path)).isDirectory() ? openDirectory(path) : openZip(path));
  } catch (error) {
    throw new InputError(`Cannot open ${path} as a zip or directory: ${String(error)}`, {
      cause: error,
    });
  }
}

/** Returns the files at the top level, or else those in the only directory that has any. */
function selectFeedFiles(feedPath: string, files: FeedFile[]): Feed['files'] {
  const directories = [...new Set(files.map(({ path }) => dirname(path)))];
  if (directories.length > 1 && !directories.includes('.')) {
    throw new InputError(`${feedPath} holds several feeds: ${directories.join(', ')}`);
  }
  const feedFiles =
    directories.length > 1 ? files.filter(({ path }) => dirname(path) === '.') : files;
  const filesByName = new Map(feedFiles.map((file) => [basename(file.path), file]));

  const missingNames: string[] = REQUIRED_FILE_NAMES.filter((name) => !filesByName.has(name));
  if (!filesByName.has('calendar.txt') && !filesByName.has('calendar_dates.txt')) {
    missingNames.push('calendar.txt or calendar_dates.txt');
  }
  if (missingNames.length > 0) {
    throw new InputError(`${feedPath} lacks required GTFS files: ${missingNames.join(', ')}`);
  }
  return filesByName;
}

/** Opens a zip or a directory. The caller must close the feed. */
export async function openFeed(path: string): Promise<Feed> {
  const { files, close } = await openContainer(path);
  try {
    return { files: selectFeedFiles(path, files), close };
  } catch (error) {
    close();
    throw error;
  }
}
