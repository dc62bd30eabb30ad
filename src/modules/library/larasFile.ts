import { decodeRecord, encodeRecord, parseJson } from './records';
import { compositionRecordSchema, type CompositionWithShape } from './schemas';

export const LARAS_EXTENSION = 'laras';
export const LARAS_MIME_TYPE = 'application/octet-stream';

const MAX_FILE_BYTE_COUNT = 5_000_000;
const FORMAT_NAME = 'laras';
const FORMAT_FIELD_PATTERN = /"format"\s*:\s*"laras"/;

/** Its message is written for the user. */
export class LarasFileError extends Error {}

export function serializeLarasFile(contents: CompositionWithShape): string {
  const json = { format: FORMAT_NAME, ...encodeRecord(compositionRecordSchema, contents) };
  return `${JSON.stringify(json, null, 2)}\n`;
}

/** Call it before reading a file. Throws `LarasFileError` if the file is too large. */
export function checkLarasFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new LarasFileError(
      'This file is over 5 MB, too large to be a Laras composition. Choose a .laras file.',
    );
  }
}

function createDamageError(detail: string): LarasFileError {
  return new LarasFileError(`This file is damaged (${detail}). Ask for a new copy.`);
}

/** Throws `LarasFileError` if `text` is not a composition that this version can open. */
export function parseLarasFile(text: string): CompositionWithShape {
  // `trim` also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') {
    throw new LarasFileError('This file is empty. Ask for a new copy.');
  }
  if (!FORMAT_FIELD_PATTERN.test(trimmedText)) {
    throw new LarasFileError('This is not a Laras composition. Choose a .laras file.');
  }
  const json = parseJson(trimmedText);
  if (json === undefined) {
    throw createDamageError('it is cut short, or is not valid JSON');
  }

  const result = decodeRecord(compositionRecordSchema, json);
  switch (result.status) {
    case 'valid':
      return result.value;
    case 'newer':
      throw new LarasFileError(
        'This file was made by a newer version of Laras. Update the app to open it.',
      );
    case 'damaged':
      throw createDamageError(result.detail);
  }
}
