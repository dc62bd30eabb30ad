import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../bank/paths';

/** The directories of native/ that the module contains. Their subdirectories are left out. */
const SOURCE_DIRECTORIES = ['core', 'plugin', 'wasm'];

// The compiler's file system cannot resolve "..", so headers are included by file name alone.
export const COMPILER_FLAGS = [
  '-std=c++20',
  '-O2',
  '-msimd128',
  '-fno-exceptions',
  '-fno-rtti',
  '-fvisibility=hidden',
  '-mexec-model=reactor',
  '-Wl,--strip-all,--export-dynamic',
  ...SOURCE_DIRECTORIES.map(directory => `-I${directory}`),
];

/** File contents by file name, by directory name. */
export type SourceTree = Record<string, Record<string, string>>;

function readDirectory(directory: string): Record<string, string> {
  return Object.fromEntries(
    readdirSync(directory)
      .filter(fileName => /\.(h|cpp)$/.test(fileName))
      .sort()
      .map(fileName => [fileName, readFileSync(path.join(directory, fileName), 'utf8')]),
  );
}

export function readSourceTree(): SourceTree {
  return Object.fromEntries(
    SOURCE_DIRECTORIES.map(directory => [
      directory,
      readDirectory(path.join(PROJECT_DIRECTORY, 'native', directory)),
    ]),
  );
}
