import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  rmdirSync,
  rmSync,
} from 'node:fs';
import path from 'node:path';
import { CommandError } from './CommandError';
import { findExportedFiles, MANIFEST_FILE_NAME, writeManifest } from './manifest';

// A `file` here is a path relative to the output directory.
export const MIX_FILE = 'mix.wav';
export const MIDI_FILE = 'score.mid';
export const COMPOSITION_FILE = 'composition.laras';
export const STEM_DIRECTORY = 'stems';

/** Lists what an export would replace, or would be mistaken for one of its stems. */
function listExportFiles(directory: string): string[] {
  const stemDirectory = path.join(directory, STEM_DIRECTORY);
  const stemNames = existsSync(stemDirectory) ? readdirSync(stemDirectory) : [];
  return [
    MIX_FILE,
    ...stemNames
      .filter(name => /^[^.].*\.wav$/i.test(name))
      .map(name => `${STEM_DIRECTORY}/${name}`),
    MIDI_FILE,
    COMPOSITION_FILE,
  ].filter(file => existsSync(path.join(directory, file)));
}

export interface OutputDirectory {
  readonly path: string;
  /** The files of the previous export, which the next one replaces. */
  readonly previousFiles: readonly string[];
  /** Whether its composition.laras is the user's input, and therefore stays as it is. */
  readonly keepsComposition: boolean;
}

/** Throws a `CommandError` if an export into `directory` would replace or adopt a user's file. */
export async function inspectOutputDirectory(
  directory: string,
  inputPath: string,
): Promise<OutputDirectory> {
  const files = listExportFiles(directory);
  const previousFiles = await findExportedFiles(directory, files);
  const userFiles = files.filter(file => !previousFiles.includes(file));
  const conflicts = userFiles.filter(
    file => file !== COMPOSITION_FILE || path.join(directory, file) !== inputPath,
  );
  if (conflicts.length > 0) {
    throw new CommandError(
      `${directory} has files that are not from an earlier export, or were changed since: ` +
        `${conflicts.join(', ')}. Move them, or choose another output directory.`,
    );
  }
  return { path: directory, previousFiles, keepsComposition: userFiles.length > 0 };
}

/**
 * Calls `writeFiles` with a staging directory, then moves its files into `output` in place of the
 * previous export, and returns them. If `writeFiles` rejects, `output` is as it was.
 */
export async function replaceExport(
  output: OutputDirectory,
  writeFiles: (stagingDirectory: string) => Promise<void>,
): Promise<string[]> {
  const isNew = !existsSync(output.path);
  mkdirSync(output.path, { recursive: true });
  const stagingDirectory = mkdtempSync(path.join(output.path, '.laras-export-'));
  let files;
  try {
    mkdirSync(path.join(stagingDirectory, STEM_DIRECTORY));
    await writeFiles(stagingDirectory);
    files = listExportFiles(stagingDirectory);
    await writeManifest(stagingDirectory, files);
  } catch (error) {
    rmSync(stagingDirectory, { recursive: true });
    if (isNew && readdirSync(output.path).length === 0) {
      rmdirSync(output.path);
    }
    throw error;
  }

  output.previousFiles.forEach(file => rmSync(path.join(output.path, file), { force: true }));
  mkdirSync(path.join(output.path, STEM_DIRECTORY), { recursive: true });
  for (const file of [MANIFEST_FILE_NAME, ...files]) {
    renameSync(path.join(stagingDirectory, file), path.join(output.path, file));
  }
  rmSync(stagingDirectory, { recursive: true });
  return files;
}
