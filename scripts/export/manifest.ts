import { createHash } from 'node:crypto';
import { createReadStream, existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { parseJson } from '../../src/modules/library/records';

/** Records the SHA-256 of each exported file, so that the next export can tell them from a user's. */
export const MANIFEST_FILE_NAME = '.laras-export.json';

const manifestSchema = z.record(z.string(), z.string()).catch({});

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

export async function writeManifest(directory: string, files: readonly string[]): Promise<void> {
  const hashesByFile: Record<string, string> = {};
  for (const file of files) {
    hashesByFile[file] = await hashFile(path.join(directory, file));
  }
  writeFileSync(path.join(directory, MANIFEST_FILE_NAME), JSON.stringify(hashesByFile, null, 2));
}

/** Returns those of `files` that an earlier export wrote and nobody has changed since. */
export async function findExportedFiles(
  directory: string,
  files: readonly string[],
): Promise<string[]> {
  const manifestPath = path.join(directory, MANIFEST_FILE_NAME);
  if (!existsSync(manifestPath)) {
    return [];
  }
  const hashesByFile = manifestSchema.parse(parseJson(readFileSync(manifestPath, 'utf8')));
  const exportedFiles = [];
  for (const file of files.filter(name => name in hashesByFile)) {
    if (hashesByFile[file] === (await hashFile(path.join(directory, file)))) {
      exportedFiles.push(file);
    }
  }
  return exportedFiles;
}
