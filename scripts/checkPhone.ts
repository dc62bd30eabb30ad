/** Checks the phone apps as far as is possible without Xcode or the Android SDK. */
import { mkdirSync, rmSync } from 'node:fs';
import {
  checkAndroidPermissions,
  checkAndroidResources,
  checkAndroidSources,
} from './phone/checkAndroidProject';
import { checkAppBundle, checkPanelBundle } from './phone/checkBundles';
import {
  checkIosBackup,
  checkIosResources,
  checkPodSources,
  checkXcodeProject,
} from './phone/checkIosProject';
import {
  checkAutolinking,
  checkCodegen,
  checkJniNames,
  compileAndroidAutolinking,
  compileObjectiveCpp,
  compileTurboModules,
} from './phone/checkNativeModule';
import {
  checkAapFlavor,
  checkAppGroup,
  checkAudioUnitExtension,
  checkPanelEntry,
} from './phone/checkPluginTargets';
import { parseBuildScripts, parseKotlinAndSwift, parseXmlFiles } from './phone/checkSyntax';
import { OUTPUT_DIRECTORY } from './phone/checkTools';

const CHECKS: Record<string, () => void> = {
  'Kotlin and Swift parse': parseKotlinAndSwift,
  'Gradle, CocoaPods and shell scripts parse': parseBuildScripts,
  'XML files and property lists parse': parseXmlFiles,
  'Xcode project names every source': checkXcodeProject,
  'Podspec names every source': checkPodSources,
  'iOS images and fonts exist': checkIosResources,
  'iOS backups include the library': checkIosBackup,
  'Android build names every source': checkAndroidSources,
  'Android resources exist': checkAndroidResources,
  'Standard Android release asks only for VIBRATE': checkAndroidPermissions,
  'iOS app embeds the AUv3 extension': checkAudioUnitExtension,
  'Both iOS targets have the App Group': checkAppGroup,
  'Only the plugin flavor has AAP': checkAapFlavor,
  'Both plug-in targets load the panel': checkPanelEntry,
  'JNI names agree': checkJniNames,
  'Autolinking resolves every native library': checkAutolinking,
  'Codegen registers the TurboModules on iOS': checkCodegen,
  'Autolinking constructs the audio TurboModule on Android': compileAndroidAutolinking,
  'TurboModules compile against React Native': compileTurboModules,
  'Objective-C++ compiles against stubs': compileObjectiveCpp,
  'iOS bundle compiles, without preview code': () => checkAppBundle('ios'),
  'Android bundle compiles, without preview code': () => checkAppBundle('android'),
  'iOS panel bundle compiles, without preview or app-only code': () => checkPanelBundle('ios'),
  'Android panel bundle compiles, without preview or app-only code': () =>
    checkPanelBundle('android'),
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
