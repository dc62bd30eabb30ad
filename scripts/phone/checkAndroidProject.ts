import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { assertFileExists, findMatches, listFiles, readText } from './checkTools';

const GRADLE_PATH = 'android/app/build.gradle';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

/** Returns each resource as `type/name`. */
function listResources(): string[] {
  return listFiles('android/*/res/*').flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    return type === 'values'
      ? [...readText(filePath).matchAll(/<(color|string|style) name="(\w+)"/g)].map(
          ([, valueType, name]) => `${valueType}/${name}`,
        )
      : [`${type}/${path.parse(filePath).name}`];
  });
}

export function checkAndroidResources(): void {
  const resources = listResources();
  const references = [
    ...findMatches(listFiles('android/*.xml'), /@(\w+\/\w+)/g),
    ...findMatches(listFiles('android/*.kt'), /\bR\.(\w+\.\w+)/g).map(id => id.replace('.', '/')),
  ];
  // Names that start with abc_ come from AppCompat.
  for (const reference of references.filter(name => !name.includes('/abc_'))) {
    assert(resources.includes(reference), `The Android resource ${reference} does not exist`);
  }
}

export function checkAndroidSources(): void {
  const classNamePattern = /"(?:app\.laras)?\.([a-z.]*[A-Z]\w+)"/g;
  for (const className of findMatches(listFiles('android/*.xml'), classNamePattern)) {
    listFiles(`android/*/java/app/laras/${className.replaceAll('.', '/')}.kt`);
  }
  for (const cmakePath of findMatches([GRADLE_PATH], /path "(.+)"/g)) {
    assertFileExists(`android/app/${cmakePath}`, GRADLE_PATH);
  }
  for (const scriptName of findMatches([GRADLE_PATH], /"(build[A-Z]\w+)"/g)) {
    assertFileExists(`scripts/${scriptName}.ts`, GRADLE_PATH);
  }

  const compiledPaths = listFiles('*android/*CMakeLists.txt').flatMap(cmakePath =>
    findMatches([cmakePath], /([\w./]+\.cpp)\)?$/gm).map(sourcePath =>
      path.join(path.dirname(cmakePath), sourcePath),
    ),
  );
  assert.deepEqual(
    new Set(compiledPaths),
    new Set(listFiles('*android/*.cpp', 'native/*/turboModule/*.cpp')),
  );
}

/** Merges the manifests of the app and its npm packages. Maven libraries are not covered. */
export function checkAndroidPermissions(): void {
  const manifestPaths = Object.keys(JSON.parse(readText('package.json')).dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const permissions = new Set(
    findMatches([MANIFEST_PATH, ...manifestPaths], /<uses-permission[^>]*name="([^"]+)"/g),
  );
  findMatches([MANIFEST_PATH], /name="([^"]+)"\s+tools:node="remove"/g).forEach(permission =>
    permissions.delete(permission),
  );
  assert.deepEqual([...permissions], ['android.permission.VIBRATE']);
}
