import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { InputError } from '../shared/InputError';

export async function readJsonFile(path: string): Promise<unknown> {
  try {
    return JSON.parse(new TextDecoder().decode(await readFile(path)));
  } catch (error) {
    throw new InputError(`Cannot read ${path} as JSON: ${String(error)}`, { cause: error });
  }
}

/** Writes a temporary file and renames it, so `path` is never partial. Returns the byte count. */
export async function writeJsonFile(path: string, value: unknown): Promise<number> {
  const content = `${JSON.stringify(value)}\n`;
  const temporaryPath = `${path}.${process.pid}.tmp`;
  try {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, path);
  } catch (error) {
    if (existsSync(temporaryPath)) {
      await rm(temporaryPath);
    }
    throw new InputError(`Cannot write ${path}: ${String(error)}`, { cause: error });
  }
  return Buffer.byteLength(content);
}
