import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  checkLarasFileSize,
  LARAS_EXTENSION,
  parseLarasFile,
} from '../../src/modules/library/larasFile';
import type { CompositionWithShape } from '../../src/modules/library/schemas';
import { importNotation } from '../../src/modules/notation/importNotation';
import { arrangePiece } from '../../src/modules/repertoire/arrangePiece';
import { findPiece } from '../../src/modules/repertoire/pieces';
import { CommandError } from './CommandError';
import { INPUT_HELP } from './parseArguments';

/** Recognizes a .laras file that lost its extension in a mail or a chat. */
const JSON_OBJECT_START = /^\s*\{\s*"/;

/** Reads a .laras file, a notation file or a piece. A file wins over a piece of the same name. */
export function readInput(input: string, workingDirectory: string): CompositionWithShape {
  const filePath = path.resolve(workingDirectory, input);
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (stats?.isFile()) {
    checkLarasFileSize(stats.size);
    const text = readFileSync(filePath, 'utf8');
    const hasLarasExtension = path.extname(filePath).toLowerCase() === `.${LARAS_EXTENSION}`;
    return hasLarasExtension || JSON_OBJECT_START.test(text)
      ? parseLarasFile(text)
      : importNotation(text);
  }
  const piece = findPiece(input);
  if (!piece) {
    throw new CommandError(`There is no file at ${filePath}.\n${INPUT_HELP}`);
  }
  return { composition: arrangePiece(piece), cycleShape: piece.form.shape };
}
