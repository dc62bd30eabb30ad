import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../bank/paths';

/** Configures and builds native/ in build/native/<name>, and returns that directory. */
export function buildNative(name: string, definitions: Record<string, string>): string {
  const buildDirectory = path.join(PROJECT_DIRECTORY, 'build/native', name);
  const jobCount = process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? String(availableParallelism());
  const runCmake = (...parameters: string[]): unknown =>
    execFileSync('cmake', parameters, { stdio: ['ignore', 'ignore', 'inherit'] });

  console.error(`Building ${path.relative(PROJECT_DIRECTORY, buildDirectory)}`);
  runCmake(
    `-S${path.join(PROJECT_DIRECTORY, 'native')}`,
    `-B${buildDirectory}`,
    ...Object.entries(definitions).map(([key, value]) => `-D${key}=${value}`),
  );
  runCmake('--build', buildDirectory, '--parallel', jobCount);
  return buildDirectory;
}
