import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { WASM_FILE_NAME } from '../../dev/audio/wasmCore';
import { devDependencies } from '../../package.json';
import { ASSETS_DIRECTORY, PROJECT_DIRECTORY } from '../bank/paths';
import { COMPILER_FLAGS, readSourceTree } from './sources';

const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/wasm');

function computeSourceHash(): string {
  const inputs = [devDependencies['@yowasp/clang'], COMPILER_FLAGS, readSourceTree()];
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex').slice(0, 16);
}

/** Another process that reads or builds the same file never sees a partial one. */
async function writeAtomically(
  filePath: string,
  writeFile: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = path.join(CACHE_DIRECTORY, `${randomUUID()}.partial`);
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath);
  await rename(temporaryPath, filePath);
}

/** The compiler blocks its thread and keeps its memory, so it runs in a process of its own. */
async function compileInChildProcess(outputPath: string): Promise<void> {
  console.error('Compiling the audio engine to WebAssembly. This takes under a minute.');
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'compile.ts'), outputPath],
    { cwd: PROJECT_DIRECTORY },
  );
}

/** Compiles the C++ core unless it is cached, adds it to the preview's assets, returns its path. */
export async function buildEngineWasm(): Promise<string> {
  const wasmPath = path.join(CACHE_DIRECTORY, `${computeSourceHash()}.wasm`);
  if (!existsSync(wasmPath)) {
    await writeAtomically(wasmPath, compileInChildProcess);
  }
  await writeAtomically(path.join(ASSETS_DIRECTORY, WASM_FILE_NAME), temporaryPath =>
    copyFile(wasmPath, temporaryPath),
  );
  return wasmPath;
}
