/** Checks the phone apps as far as is possible without Xcode or the Android SDK. */
import { mkdirSync, rmSync } from 'node:fs';
import {
  checkAndroidPermissions,
  checkAndroidResources,
  checkAndroidSources,
} from './phone/checkAndroidProject';
import { checkBundle } from './phone/checkBundles';
import { checkIosBackup, checkIosResources, checkXcodeProject } from './phone/checkIosProject';
import {
  checkAutolinking,
  checkCodegen,
  checkJniNames,
  compileObjectiveCpp,
  compileTurboModules,
} from './phone/checkNativeModule';
import { parseBuildScripts, parseKotlinAndSwift, parseXmlFiles } from './phone/checkSyntax';
import { OUTPUT_DIRECTORY } from './phone/checkTools';

const CHECKS: Record<string, () => void> = {
  'Kotlin and Swift parse': parseKotlinAndSwift,
  'Gradle, CocoaPods and shell scripts parse': parseBuildScripts,
  'XML files and property lists parse': parseXmlFiles,
  'Xcode project names every source': checkXcodeProject,
  'iOS images and fonts exist': checkIosResources,
  'iOS backups include the library': checkIosBackup,
  'Android build names every source': checkAndroidSources,
  'Android resources exist': checkAndroidResources,
  'Android release asks only for VIBRATE': checkAndroidPermissions,
  'JNI names agree': checkJniNames,
  'Autolinking resolves every native library': checkAutolinking,
  'Codegen registers the TurboModule': checkCodegen,
  'TurboModule compiles against React Native': compileTurboModules,
  'Objective-C++ compiles against stubs': compileObjectiveCpp,
  'iOS bundle compiles, without preview code': () => checkBundle('ios', 'index.js'),
  'Android bundle compiles, without preview code': () => checkBundle('android', 'index.js'),
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const [description, runCheck] of Object.entries(CHECKS)) {
  try {
    runCheck();
    console.log(`pass  ${description}`);
  } catch (error) {
    console.error(`FAIL  ${description}\n${error}`);
    process.exitCode = 1;
  }
}
