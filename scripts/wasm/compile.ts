/** Usage: tsx scripts/wasm/compile.ts <output_path>. Use `buildEngineWasm`, which caches. */

import { writeFile } from 'node:fs/promises';
import { COMPILER_FLAGS, readSourceTree, type SourceTree } from './sources';

/** One translation unit parses the standard headers once, which is most of the compile time. */
function createUnitySource(tree: SourceTree): string {
  return Object.entries(tree)
    .flatMap(([directory, files]) => Object.keys(files).map(name => `${directory}/${name}`))
    .filter(filePath => filePath.endsWith('.cpp'))
    .map(filePath => `#include "${filePath}"\n`)
    .join('');
}

async function compileModule(outputPath: string): Promise<void> {
  const { commands } = await import('@yowasp/clang');
  const tree = readSourceTree();
  const outputTree = await commands['clang++'](
    [...COMPILER_FLAGS, 'unity.cpp', '-o', 'engine.wasm'],
    { ...tree, 'unity.cpp': createUnitySource(tree) },
    { stderr: bytes => bytes && process.stderr.write(bytes) },
  );
  await writeFile(outputPath, outputTree?.['engine.wasm'] as Uint8Array);
}

compileModule(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
