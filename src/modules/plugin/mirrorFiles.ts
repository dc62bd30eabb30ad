import { LARAS_EXTENSION, parseLarasFile } from '../library/larasFile';
import { decodeRecord, encodeRecord, parseJson } from '../library/records';
import {
  indexSchema,
  type CompositionSummary,
  type CompositionWithShape,
} from '../library/schemas';
import type { SharedContainer } from './sharedContainer';

// The shared container holds one `.laras` file for each saved composition, and an index of them.
const INDEX_FILE_NAME = 'index.json';

/** An id is any text, so all but letters, digits and hyphens are escaped. */
export function getMirrorFileName(compositionId: string): string {
  const escapeCharacter = (character: string): string => `_${character.charCodeAt(0)}_`;
  return `${compositionId.replace(/[^a-z0-9-]/g, escapeCharacter)}.${LARAS_EXTENSION}`;
}

export function isMirrorFileName(fileName: string): boolean {
  return fileName.endsWith(`.${LARAS_EXTENSION}`);
}

/** Returns the app's saved compositions, newest first. Rejects if the index is unreadable. */
export async function readMirrorIndex(
  container: SharedContainer,
): Promise<readonly CompositionSummary[]> {
  if (!(await container.listFiles()).includes(INDEX_FILE_NAME)) {
    return [];
  }
  const result = decodeRecord(indexSchema, parseJson(await container.readFile(INDEX_FILE_NAME)));
  if (result.status !== 'valid') {
    throw new Error(`${INDEX_FILE_NAME} in the shared container is ${result.status}`);
  }
  return result.value.summaries;
}

export function writeMirrorIndex(
  container: SharedContainer,
  summaries: readonly CompositionSummary[],
): Promise<void> {
  const text = JSON.stringify(encodeRecord(indexSchema, { summaries }));
  return container.writeFile(INDEX_FILE_NAME, text);
}

export async function readMirroredComposition(
  container: SharedContainer,
  compositionId: string,
): Promise<CompositionWithShape> {
  return parseLarasFile(await container.readFile(getMirrorFileName(compositionId)));
}
