import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  REACT_NATIVE_CLI,
  assertFileExists,
  findMatches,
  listFiles,
  readText,
  runCommand,
} from './checkTools';

const CODEGEN_DIRECTORY = `${OUTPUT_DIRECTORY}/codegen`;
const GENERATED_IOS_DIRECTORY = `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen`;
const AUTOLINKING_PATH = `${CODEGEN_DIRECTORY}/build/generated/autolinking/autolinking.json`;
const LOCAL_LIBRARY = 'laras-native';
const REACT_COMMON = 'node_modules/react-native/ReactCommon';

const COMPILER_FLAGS = [
  ...['-std=c++20', '-fsyntax-only', '-Wall', '-Wextra', '-Werror', '-DDEBUG=1'],
  ...['-iquotenative', '-iquotenative/core'],
  ...[
    REACT_COMMON,
    `${REACT_COMMON}/callinvoker`,
    `${REACT_COMMON}/jsi`,
    `${REACT_COMMON}/react/nativemodule/core`,
    GENERATED_IOS_DIRECTORY,
    'scripts/phone/stubs',
  ].map(directory => `-isystem${directory}`),
];

/** Every dependency with a podspec, and the local library, must link on both platforms. */
export function checkAutolinking(): void {
  const configText = runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']);
  // As `pod install` does, so that codegen finds its libraries through autolinking alone.
  mkdirSync(path.dirname(AUTOLINKING_PATH), { recursive: true });
  writeFileSync(AUTOLINKING_PATH, configText);

  const { dependencies } = JSON.parse(configText);
  const packageNames = Object.keys(JSON.parse(readText('package.json')).dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(fileName => fileName.endsWith('.podspec')),
  );
  for (const name of [...packageNames, LOCAL_LIBRARY]) {
    const platforms = dependencies[name]?.platforms;
    assert(platforms?.ios && platforms?.android, `Autolinking does not resolve ${name}`);
  }
}

/**
 * Runs codegen for both platforms, and checks that iOS can find each module's provider class.
 * Requires the output of checkAutolinking.
 */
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
  const classNames = findMatches(listFiles('*.mm'), /@interface (\w+) .*<RCTModuleProvider>/g);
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

/** Compiles what Gradle's autolinking.cpp does with the module. Requires checkCodegen's output. */
export function compileAndroidAutolinking(): void {
  const { dependencies } = JSON.parse(readText(AUTOLINKING_PATH));
  const config = dependencies[LOCAL_LIBRARY].platforms.android;
  const className = config.cxxModuleHeaderName;
  const sourcePath = `${OUTPUT_DIRECTORY}/autolinking.cpp`;
  writeFileSync(
    sourcePath,
    `#include <${className}.h>
    using namespace facebook::react;
    static_assert(${className}::kModuleName == "NativeAudioEngine");
    std::shared_ptr<TurboModule> createModule(const std::shared_ptr<CallInvoker>& jsInvoker) {
      return std::make_shared<${className}>(jsInvoker);
    }`,
  );
  runCommand('clang++-19', [...COMPILER_FLAGS, '-Inative/android/src/main/cpp', sourcePath]);

  assertFileExists(config.cxxModuleCMakeListsPath, 'Autolinking');
  const cmakeText = readText(config.cxxModuleCMakeListsPath);
  assert(cmakeText.includes(`add_library(${config.cxxModuleCMakeListsModuleName} `));
  assert(cmakeText.includes(`react_codegen_${config.libraryName}`));
}

/** Requires the output of checkCodegen. */
export function compileObjectiveCpp(): void {
  const objectiveCFlags = ['-fobjc-arc', '-fblocks', '-fobjc-runtime=ios-15'];
  runCommand('clang++-19', [...COMPILER_FLAGS, ...objectiveCFlags, ...listFiles('*.mm')]);
}

/** JNI binds by name at run time, so no compiler compares the two sides. */
export function checkJniNames(): void {
  const kotlinPaths = listFiles('*.kt');
  const cppPaths = listFiles('*android/*.cpp');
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
