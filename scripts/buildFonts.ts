/** Copies the theme's fonts and their licenses to build/assets/fonts, which both apps bundle. */
import { cpSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/assets/fonts';
const PACKAGE_DIRECTORY = 'node_modules/@expo-google-fonts';

/** iOS finds a font by its PostScript name and Android by its file name, so the two are equal. */
const FONT_SOURCES_BY_NAME = {
  'Fraunces-SemiBold': 'fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
  'PlusJakartaSans-Medium': 'plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf',
  'PlusJakartaSans-SemiBold': 'plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf',
  'PlusJakartaSans-Bold': 'plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf',
};

for (const [fontName, sourcePath] of Object.entries(FONT_SOURCES_BY_NAME)) {
  const [packageName] = sourcePath.split('/');
  cpSync(`${PACKAGE_DIRECTORY}/${sourcePath}`, `${OUTPUT_DIRECTORY}/${fontName}.ttf`);
  cpSync(
    `${PACKAGE_DIRECTORY}/${packageName}/LICENSE_FONT`,
    `${OUTPUT_DIRECTORY}/${packageName}-license.txt`,
  );
}
