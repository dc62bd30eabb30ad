// The plug-in's parts find each other by name at run time, so no compiler compares these names.

import assert from 'node:assert/strict';
import path from 'node:path';
import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { PROJECT_PATH } from './checkIosProject';
import { findMatches, listFiles, readText } from './checkTools';

const GRADLE_PATH = 'android/app/build.gradle';
const FLAVOR_DIRECTORY = 'android/app/src/plugin';
const PANEL_ENTRY_NAME = 'index.plugin';
/** Xcode's code for the PlugIns directory. */
const PLUGINS_SUBFOLDER_SPEC = 13;

function readTargets(): PBXNativeTarget[] {
  const { targets } = XcodeProject.open(path.resolve(PROJECT_PATH)).rootObject.props;
  return targets.filter(target => PBXNativeTarget.is(target));
}

function assertIncludes(filePath: string, expectedText: string): void {
  assert(readText(filePath).includes(expectedText), `${filePath} does not hold ${expectedText}`);
}

export function checkAudioUnitExtension(): void {
  const [app, extension] = readTargets();
  const embeddedProducts = app.props.buildPhases
    .filter(phase => PBXCopyFilesBuildPhase.is(phase))
    .filter(phase => phase.props.dstSubfolderSpec === PLUGINS_SUBFOLDER_SPEC)
    .flatMap(phase => phase.props.files.map(buildFile => buildFile.props.fileRef?.uuid));
  assert.deepEqual(embeddedProducts, [extension.props.productReference?.uuid]);
  assert(app.props.dependencies.some(dependency => dependency.props.target === extension));
  assertIncludes('ios/Podfile', `target '${extension.props.name}'`);

  const [appId, extensionId] = [app, extension].map(target =>
    String(target.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')),
  );
  assert(extensionId.startsWith(`${appId}.`), `${extensionId} must start with ${appId}`);

  const { NSExtension } = plist.parse(readText('ios/LarasPlugin/Info.plist'));
  const [component] = NSExtension.NSExtensionAttributes.AudioComponents;
  const [, className] = NSExtension.NSExtensionPrincipalClass.split('.');
  assertIncludes(`ios/LarasPlugin/${className}.swift`, `class ${className}: AUViewController`);
  assert.equal(component.type, 'aumu');
  assert.match(component.subtype, /^\w{4}$/);
  assert.match(component.manufacturer, /^[A-Z]\w{3}$/);
}

export function checkAppGroup(): void {
  const expectedGroups = findMatches(
    ['src/modules/platform/phoneSharedContainer.ts'],
    /'(group\.[\w.]+)'/g,
  );
  for (const target of readTargets()) {
    for (const configuration of target.props.buildConfigurationList.props.buildConfigurations) {
      const entitlementsPath = `ios/${configuration.props.buildSettings.CODE_SIGN_ENTITLEMENTS}`;
      const entitlements = plist.parse(readText(entitlementsPath));
      assert.deepEqual(entitlements['com.apple.security.application-groups'], expectedGroups);
    }
  }
}

export function checkAapFlavor(): void {
  const standardPaths = listFiles('*.kt', '*android/*.cpp', 'android/*.xml').filter(
    filePath => !filePath.startsWith(FLAVOR_DIRECTORY),
  );
  assert.deepEqual(findMatches(standardPaths, /(androidaudioplugin|<aap\/)/g), []);
  assert.deepEqual(findMatches(listFiles('*.gradle'), /(\w+)\("org\.androidaudioplugin/g), [
    'pluginImplementation',
  ]);

  // The view service finds a processor only in its own process.
  const manifestPath = `${FLAVOR_DIRECTORY}/AndroidManifest.xml`;
  assert.deepEqual(findMatches([manifestPath], /process="(.+)"/g), [':plugin', ':plugin']);

  const [libraryName] = findMatches(listFiles('android/*CMakeLists.txt'), /project\((\w+)\)/g);
  assertIncludes(`${FLAVOR_DIRECTORY}/res/xml/aap_metadata.xml`, `library="lib${libraryName}.so"`);

  // With flavors, the default mode of `run-android` is ambiguous.
  assert.match(JSON.parse(readText('package.json')).scripts.android, /--mode[ =]standardDebug/);
}

export function checkPanelEntry(): void {
  const entryPath = `${PANEL_ENTRY_NAME}.js`;
  const [componentName] = findMatches([entryPath], /registerComponent\('(\w+)'/g);
  const iosPath = 'ios/LarasPlugin/PanelRuntime.swift';
  const androidPath = `${FLAVOR_DIRECTORY}/java/app/laras/plugin/PanelView.kt`;
  for (const filePath of [iosPath, androidPath]) {
    [PANEL_ENTRY_NAME, componentName, 'instanceId'].forEach(name =>
      assertIncludes(filePath, `"${name}"`),
    );
  }

  const [iosBundleName] = findMatches([iosPath], /bundleName: "(\w+)"/g);
  assertIncludes(PROJECT_PATH, `ENTRY_FILE=${entryPath} BUNDLE_NAME=${iosBundleName}\\n`);

  const [androidBundleName] = findMatches([androidPath], /jsBundleAssetPath = "(.+)"/g);
  assertIncludes(GRADLE_PATH, `"${entryPath}"`);
  assertIncludes(GRADLE_PATH, `bundleAssetName.set("${androidBundleName}")`);
}
