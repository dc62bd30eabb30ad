import assert from 'node:assert/strict';
import path from 'node:path';
import { PBXFileReference, PBXSourcesBuildPhase, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { assertFileExists, findMatches, listFiles, readText, runCommand } from './checkTools';

const PROJECT_PATH = 'ios/Laras.xcodeproj/project.pbxproj';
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

  const compiledPaths = objects
    .filter(object => PBXSourcesBuildPhase.is(object))
    .flatMap(phase => phase.props.files.map(buildFile => buildFile.props.fileRef))
    .filter(file => PBXFileReference.is(file))
    .map(getRepositoryPath);
  for (const filePath of listFiles('ios/*.swift', 'ios/*.mm', 'native/*/turboModule/*.cpp')) {
    assert(compiledPaths.includes(filePath), `No Xcode target compiles ${filePath}`);
  }

  for (const scriptPath of findMatches([PROJECT_PATH], /\$SRCROOT\/([\w/.-]+)/g)) {
    assertFileExists(`ios/${scriptPath}`, PROJECT_PATH);
  }
  for (const scriptPath of findMatches(listFiles('ios/*.sh'), /(scripts\/\S+\.ts)/g)) {
    assertFileExists(scriptPath, 'An Xcode build phase');
  }
  for (const sourceGlob of findMatches(listFiles('native/*.podspec'), /'([\w/]+\/\*\.cpp)'/g)) {
    listFiles(`:(glob)native/${sourceGlob}`);
  }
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
