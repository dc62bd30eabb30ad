/** Checks the format of all C++ and Objective-C++. With --write, corrects it instead. */

import { execFileSync, spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { PROJECT_DIRECTORY } from './bank/paths';

// Each major version formats differently.
const FORMATTER = 'clang-format-19';
const PATTERNS = ['*.h', '*.cpp', '*.m', '*.mm'];

const { write } = parseArgs({ options: { write: { type: 'boolean' } } }).values;
const filePaths = execFileSync('git', ['ls-files', '-z', ...PATTERNS], {
  cwd: PROJECT_DIRECTORY,
  encoding: 'utf8',
})
  .split('\0')
  .filter(Boolean);
const { error, status } = spawnSync(
  FORMATTER,
  [...(write ? ['-i'] : ['--dry-run', '--Werror']), ...filePaths],
  { cwd: PROJECT_DIRECTORY, stdio: 'inherit' },
);
if (error) {
  console.error(`Cannot run ${FORMATTER}: ${error.message}`);
}
process.exitCode = status ?? 1;
