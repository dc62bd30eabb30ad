import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

export const OUTPUT_DIRECTORY = 'build/phone';
export const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

/** Returns the standard output. Throws, with the standard error, if the command fails. */
export function runCommand(command: string, commandArguments: readonly string[]): string {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

/** Returns the files that match Git pathspecs and are not ignored. Throws if there are none. */
export function listFiles(...pathspecs: string[]): string[] {
  const options = ['-z', '--cached', '--others', '--exclude-standard'];
  const filePaths = runCommand('git', ['ls-files', ...options, '--', ...pathspecs])
    .split('\0')
    .filter(existsSync);
  assert(filePaths.length > 0, `No file matches ${pathspecs.join(', ')}`);
  return filePaths;
}

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Returns the first capture group of every match of a global `pattern`, in all of the files. */
export function findMatches(filePaths: readonly string[], pattern: RegExp): string[] {
  return filePaths.flatMap(filePath =>
    [...readText(filePath).matchAll(pattern)].map(match => match[1]),
  );
}

export function assertFileExists(filePath: string, referrer: string): void {
  assert(existsSync(filePath), `${referrer} names ${filePath}, which does not exist`);
}
