/** Runs every GoogleTest suite under each sanitizer, or under those named as arguments. */

import { execFileSync } from 'node:child_process';
import { buildNative } from './native/cmake';

const SANITIZERS_BY_NAME: Record<string, string> = {
  address: 'address,undefined,float-cast-overflow',
  thread: 'thread',
};

function runSuites(name: string): void {
  if (!SANITIZERS_BY_NAME[name]) {
    throw new RangeError(`The sanitizer must be "address" or "thread", received "${name}"`);
  }
  const buildDirectory = buildNative(name, { LARAS_SANITIZERS: SANITIZERS_BY_NAME[name] });
  execFileSync('ctest', ['--test-dir', buildDirectory, '--output-on-failure', '--no-tests=error'], {
    stdio: 'inherit',
  });
}

try {
  const names = process.argv.slice(2);
  (names.length > 0 ? names : Object.keys(SANITIZERS_BY_NAME)).forEach(runSuites);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
