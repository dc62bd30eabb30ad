import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import {
  OUTPUT_DIRECTORY,
  REACT_NATIVE_CLI,
  findMatches,
  listFiles,
  readText,
  runCommand,
} from './checkTools';

const CODEGEN_DIRECTORY = `${OUTPUT_DIRECTORY}/codegen`;
const GENERATED_IOS_DIRECTORY = `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen`;
const REACT_COMMON = 'node_modules/react-native/ReactCommon';

const COMPILER_FLAGS = [
  ...['-std=c++20', '-fsyntax-only', '-Wall', '-Wextra', '-Werror', '-DDEBUG=1', '-iquotenative'],
  ...[
    REACT_COMMON,
    `${REACT_COMMON}/callinvoker`,
    `${REACT_COMMON}/jsi`,
    `${REACT_COMMON}/react/nativemodule/core`,
    GENERATED_IOS_DIRECTORY,
    'scripts/phone/stubs',
  ].map(directory => `-isystem${directory}`),
];

/** Runs codegen for both platforms, and checks that iOS can find each module's provider class. */
export function checkCodegen(): void {
  for (const platform of ['android', 'ios']) {
    runCommand(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      `--targetPlatform=${platform}`,
      `--outputPath=${CODEGEN_DIRECTORY}`,
    ]);
  }
  const providers = readText(`${GENERATED_IOS_DIRECTORY}/RCTModuleProviders.mm`);
  const classNames = findMatches(listFiles('ios/*.mm'), /@interface (\w+) .*<RCTModuleProvider>/g);
  const moduleNames = findMatches(listFiles('src/*/Native*.ts'), /<Spec>\('(\w+)'\)/g);
  for (const moduleName of moduleNames) {
    assert(
      classNames.some(className => providers.includes(`@"${moduleName}": @"${className}"`)),
      `codegenConfig.ios.modulesProvider names no existing class for ${moduleName}`,
    );
  }
}

/** Requires the output of checkCodegen. */
export function compileTurboModules(): void {
  runCommand('clang++-19', [...COMPILER_FLAGS, ...listFiles('native/*/turboModule/*.cpp')]);
}

/** Requires the output of checkCodegen. */
export function compileObjectiveCpp(): void {
  const objectiveCFlags = ['-fobjc-arc', '-fblocks', '-fobjc-runtime=ios-15'];
  runCommand('clang++-19', [...COMPILER_FLAGS, ...objectiveCFlags, ...listFiles('ios/*.mm')]);
}

/** JNI binds by name at run time, so no compiler compares the two sides. */
export function checkJniNames(): void {
  const kotlinPaths = listFiles('android/*.kt');
  const cppPaths = listFiles('android/*.cpp');
  const expectedSymbols = kotlinPaths.flatMap(filePath => {
    const className = filePath.replace(/^.*\/java\/|\.kt$/g, '').replaceAll('/', '_');
    return findMatches([filePath], /external fun (\w+)/g).map(name => `Java_${className}_${name}`);
  });
  assert.deepEqual(findMatches(cppPaths, /\b(Java_\w+)/g).sort(), expectedSymbols.sort());

  const kotlinFunctions = findMatches(kotlinPaths, /\bfun (\w+)/g);
  for (const name of findMatches(cppPaths, /callMethod<[^"]+"(\w+)"/g)) {
    assert(kotlinFunctions.includes(name), `C++ calls ${name}, which no Kotlin class declares`);
  }
}

/** Every dependency with a podspec must link on both platforms. */
export function checkAutolinking(): void {
  const { dependencies } = JSON.parse(runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']));
  const packageNames = Object.keys(JSON.parse(readText('package.json')).dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(fileName => fileName.endsWith('.podspec')),
  );
  for (const name of packageNames) {
    const platforms = dependencies[name]?.platforms;
    assert(platforms?.ios && platforms?.android, `Autolinking does not resolve ${name}`);
  }
}
