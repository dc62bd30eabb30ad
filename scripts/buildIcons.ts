/** Renders every app icon and launch image from assets/icon.svg. The output is committed. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

const LAYERS = ['lacquer', 'gong', 'silhouette'] as const;
type Layer = (typeof LAYERS)[number];

const ICON_VIEW_SIZE = 1024;
/** An adaptive icon's layers measure 108 dp, of which the launcher shows the central 72. */
const ADAPTIVE_VIEW_SIZE = (ICON_VIEW_SIZE * 108) / 72;
const LAUNCH_IMAGE_POINTS = 192;
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const IOS_CATALOG = 'ios/Laras/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

const sourceSvg = readFileSync('assets/icon.svg', 'utf8');

function renderLayers(layers: readonly Layer[], pixelSize: number, viewSize: number): Buffer {
  const origin = (ICON_VIEW_SIZE - viewSize) / 2;
  const rules = LAYERS.map(layer => `#${layer} { opacity: ${Number(layers.includes(layer))} }`);
  const svg = sourceSvg.replace(
    /viewBox="[^"]+">/,
    `viewBox="${origin} ${origin} ${viewSize} ${viewSize}"><style>${rules.join('')}</style>`,
  );
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: pixelSize },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}

/** The App Store rejects an icon with an alpha channel, even an opaque one. */
function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: 2 });
}

function writeImage(filePath: string, png: Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, png);
}

function writeIosImages(): void {
  writeImage(
    `${IOS_CATALOG}/AppIcon.appiconset/icon.png`,
    removeAlphaChannel(renderLayers(['lacquer', 'gong'], 1024, ICON_VIEW_SIZE)),
  );
  for (const scale of [2, 3]) {
    writeImage(
      `${IOS_CATALOG}/LaunchGong.imageset/gong@${scale}x.png`,
      renderLayers(['gong'], LAUNCH_IMAGE_POINTS * scale, ICON_VIEW_SIZE),
    );
  }
}

function writeAndroidImages(): void {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const images = {
      ic_launcher: renderLayers(['lacquer', 'gong'], 48 * scale, ICON_VIEW_SIZE),
      ic_launcher_background: renderLayers(['lacquer'], 108 * scale, ADAPTIVE_VIEW_SIZE),
      ic_launcher_foreground: renderLayers(['gong'], 108 * scale, ADAPTIVE_VIEW_SIZE),
      ic_launcher_monochrome: renderLayers(['silhouette'], 108 * scale, ADAPTIVE_VIEW_SIZE),
    };
    for (const [name, png] of Object.entries(images)) {
      writeImage(`${ANDROID_RESOURCES}/mipmap-${density}/${name}.png`, png);
    }
  }
  // The 288 dp canvas of Android's splash icon. The system scales it to other densities.
  writeImage(
    `${ANDROID_RESOURCES}/drawable-xxhdpi/launch_gong.png`,
    renderLayers(
      ['gong'],
      288 * ANDROID_SCALES.xxhdpi,
      (ICON_VIEW_SIZE * 288) / LAUNCH_IMAGE_POINTS,
    ),
  );
}

writeIosImages();
writeAndroidImages();
