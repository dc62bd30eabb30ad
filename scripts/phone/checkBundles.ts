import assert from 'node:assert/strict';
import path from 'node:path';
import { OUTPUT_DIRECTORY, REACT_NATIVE_CLI, readText, runCommand } from './checkTools';

const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;
const PREVIEW_ONLY_SOURCE = /^(dev|test|scripts|node_modules\/(react-native-web|react-dom))\//;
const APP_ONLY_SOURCES = [
  /^node_modules\/(@react-navigation|@react-native-(async-storage|documents))\//,
  /^node_modules\/react-native-(screens|share|haptic-feedback)\//,
  /^src\/screens\/navigation\//,
  /^src\/modules\/platform\/NativeAudioEngine\.ts$/,
];

type Platform = 'ios' | 'android';

export function checkAppBundle(platform: Platform): void {
  checkBundle(platform, 'index.js', [PREVIEW_ONLY_SOURCE]);
}

export function checkPanelBundle(platform: Platform): void {
  checkBundle(platform, 'index.plugin.js', [PREVIEW_ONLY_SOURCE, ...APP_ONLY_SOURCES]);
}

/** Builds the release bundle of `entryFile` with Metro, and compiles it to Hermes bytecode. */
function checkBundle(platform: Platform, entryFile: string, excludedSources: RegExp[]): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${path.parse(entryFile).name}.${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(readText(sourceMapPath));
  const sourcePaths = sources.map(source => path.relative('.', source));
  assert(sourcePaths.includes(entryFile), `${sourceMapPath} does not list ${entryFile}`);
  assert.deepEqual(
    sourcePaths.filter(sourcePath => excludedSources.some(pattern => pattern.test(sourcePath))),
    [],
  );

  runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
}
