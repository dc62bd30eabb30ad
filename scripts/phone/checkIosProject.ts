import assert from 'node:assert/strict';
import path from 'node:path';
import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { assertFileExists, findMatches, listFiles, readText, runCommand } from './checkTools';

export const PROJECT_PATH = 'ios/Laras.xcodeproj/project.pbxproj';
const INFO_PLIST_PATH = 'ios/Laras/Info.plist';
const ASSET_CATALOG = 'ios/Laras/Images.xcassets';

function getRepositoryPath(file: PBXFileReference): string {
  return path.relative('.', file.getRealPath());
}

export function checkXcodeProject(): void {
  const objects = [...XcodeProject.open(path.resolve(PROJECT_PATH)).values()];

  objects
    .filter(object => PBXFileReference.is(object))
    .filter(file => file.props.sourceTree === '<group>')
    .map(getRepositoryPath)
    // `pod install` creates these.
    .filter(filePath => !filePath.startsWith('ios/Pods/'))
    .forEach(filePath => assertFileExists(filePath, PROJECT_PATH));

  for (const target of objects.filter(object => PBXNativeTarget.is(object))) {
    const compiledPaths = target
      .getSourcesBuildPhase()
      .props.files.map(buildFile => buildFile.props.fileRef)
      .filter(file => PBXFileReference.is(file))
      .map(getRepositoryPath);
    const sourcePaths = listFiles(`ios/${target.props.name}/`, 'ios/Shared/').filter(filePath =>
      /\.(swift|mm)$/.test(filePath),
    );
    assert.deepEqual(new Set(compiledPaths), new Set(sourcePaths));
  }

  const settingPattern = /(?:INFOPLIST_FILE|ENTITLEMENTS|BRIDGING_HEADER) = (.+);/g;
  for (const filePath of findMatches([PROJECT_PATH], settingPattern)) {
    assertFileExists(`ios/${filePath}`, PROJECT_PATH);
  }
  for (const scriptPath of findMatches([PROJECT_PATH], /\$SRCROOT\/([\w/.-]+)/g)) {
    assertFileExists(`ios/${scriptPath}`, PROJECT_PATH);
  }
  for (const scriptPath of findMatches(listFiles('ios/*.sh'), /(scripts\/\S+\.ts)/g)) {
    assertFileExists(scriptPath, 'An Xcode build phase');
  }
}

export function checkPodSources(): void {
  const podPaths = findMatches(listFiles('native/*.podspec'), /'([\w/]+\/\*\.\w+)'/g).flatMap(
    sourceGlob => listFiles(`:(glob)native/${sourceGlob}`),
  );
  const sourcePaths = listFiles('native/*.cpp', 'native/*.mm').filter(
    filePath => !/\/(android|bench|tests|wasm)\//.test(filePath),
  );
  assert.deepEqual(new Set(podPaths), new Set(sourcePaths));
}

export function checkIosResources(): void {
  for (const contentsPath of listFiles(`${ASSET_CATALOG}/*Contents.json`)) {
    const { images = [] }: { images?: { filename?: string }[] } = JSON.parse(
      readText(contentsPath),
    );
    for (const fileName of images.flatMap(image => image.filename ?? [])) {
      assertFileExists(path.join(path.dirname(contentsPath), fileName), contentsPath);
    }
  }

  const { UILaunchScreen, UIAppFonts } = plist.parse(readText(INFO_PLIST_PATH));
  assertFileExists(`${ASSET_CATALOG}/${UILaunchScreen.UIColorName}.colorset`, INFO_PLIST_PATH);
  assertFileExists(`${ASSET_CATALOG}/${UILaunchScreen.UIImageName}.imageset`, INFO_PLIST_PATH);

  runCommand(process.execPath, ['--import', 'tsx', 'scripts/buildFonts.ts']);
  const themeFontPaths = findMatches(['src/components/theme.ts'], /'([A-Z]\w+-[A-Z]\w+)'/g).map(
    fontName => `fonts/${fontName}.ttf`,
  );
  assert.deepEqual(new Set(UIAppFonts), new Set(themeFontPaths));
  themeFontPaths.forEach(fontPath => assertFileExists(`build/assets/${fontPath}`, 'The theme'));
}

export function checkIosBackup(): void {
  const backupKey = 'RCTAsyncStorageExcludeFromBackup';
  const storageSource = readText(
    'node_modules/@react-native-async-storage/async-storage/apple/legacy_storage/RNCAsyncStorage.mm',
  );
  assert.equal(plist.parse(readText(INFO_PLIST_PATH))[backupKey], false);
  assert(storageSource.includes(backupKey), `AsyncStorage no longer reads ${backupKey}`);
}
