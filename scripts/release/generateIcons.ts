import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { PALETTES } from '../../src/shared/ui/theme/palette';
import { resolveProjectPath } from './projectPaths';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Dobotore/Images.xcassets';

// An adaptive icon's dimensions in dp. Both source files use this canvas.
const CANVAS_SIZE = 108;
const VISIBLE_SIZE = 72;

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ICON_VARIANTS = [
  { idiom: 'iphone', pointSizes: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', pointSizes: [20, 29, 40, 76], scales: [1, 2] },
  { idiom: 'ipad', pointSizes: [83.5], scales: [2] },
  { idiom: 'ios-marketing', pointSizes: [1024], scales: [1] },
];
const LAUNCH_ICON_POINT_SIZE = 144;

interface Artwork {
  /** SVG elements, centred on the origin. */
  markup: string;
  viewBoxSize: number;
  pngFormat: 'PNG24' | 'PNG32';
}

function createArtwork(markup: string, viewBoxSize: number): Artwork {
  return { markup, viewBoxSize, pngFormat: 'PNG32' };
}

function formatSquareBounds(size: number): string {
  return `x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}"`;
}

function readLayer(fileName: string): string {
  const source = fs.readFileSync(resolveProjectPath('assets/icon', fileName));
  return `<svg ${formatSquareBounds(CANVAS_SIZE)}>${source}</svg>`;
}

function writePng(file: string, artwork: Artwork, pixelSize: number): void {
  const { markup, viewBoxSize: size, pngFormat } = artwork;
  const viewBox = [-size / 2, -size / 2, size, size].join(' ');
  const png = execFileSync('rsvg-convert', [`--width=${pixelSize}`], {
    input: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${markup}</svg>`,
  });
  const filePath = resolveProjectPath(file);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  execFileSync('convert', ['png:-', '-strip', `${pngFormat}:${filePath}`], {
    input: png,
  });
}

const foreground = readLayer('foreground.svg');
const monochrome = readLayer('monochrome.svg');
const backgroundBounds = formatSquareBounds(CANVAS_SIZE);
const squareIcon = `<rect ${backgroundBounds} fill="${PALETTES.light.primary}"/>${foreground}`;
const roundIcon = `
  <clipPath id="circle"><circle r="${VISIBLE_SIZE / 2}"/></clipPath>
  <g clip-path="url(#circle)">${squareIcon}</g>`;

function writeAndroidResource(
  resourceId: string,
  artwork: Artwork,
  dpSize: number,
): void {
  const [type, name] = resourceId.split('/');
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const file = `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`;
    writePng(file, artwork, dpSize * scale);
  }
}

function writeIosAsset(
  assetName: string,
  artwork: Artwork,
  variants: typeof IOS_ICON_VARIANTS,
): void {
  const directory = resolveProjectPath(IOS_ASSET_DIRECTORY, assetName);
  const isAppIcon = assetName.endsWith('.appiconset');
  const images = [];
  for (const { idiom, pointSizes, scales } of variants) {
    for (const pointSize of pointSizes) {
      for (const scale of scales) {
        const filename = `icon-${pointSize * scale}.png`;
        const size = isAppIcon ? `${pointSize}x${pointSize}` : undefined;
        writePng(path.join(directory, filename), artwork, pointSize * scale);
        images.push({ filename, idiom, scale: `${scale}x`, size });
      }
    }
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  fs.writeFileSync(
    path.join(directory, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

writeAndroidResource('mipmap/ic_launcher', createArtwork(roundIcon, 78), 48);
writeAndroidResource(
  'mipmap/ic_launcher_foreground',
  createArtwork(foreground, CANVAS_SIZE),
  CANVAS_SIZE,
);
writeAndroidResource(
  'mipmap/ic_launcher_monochrome',
  createArtwork(monochrome, CANVAS_SIZE),
  CANVAS_SIZE,
);
writeAndroidResource(
  'drawable/ic_notification',
  createArtwork(monochrome, 52),
  24,
);
// Android draws the splash icon on a 288 dp canvas.
writeAndroidResource(
  'drawable/launch_icon',
  createArtwork(roundIcon, 2 * VISIBLE_SIZE),
  2 * LAUNCH_ICON_POINT_SIZE,
);
writePng(
  'android/app/src/main/ic_launcher-playstore.png',
  createArtwork(squareIcon, VISIBLE_SIZE),
  512,
);

// The App Store rejects an icon that has an alpha channel.
writeIosAsset(
  'AppIcon.appiconset',
  { ...createArtwork(squareIcon, VISIBLE_SIZE), pngFormat: 'PNG24' },
  IOS_ICON_VARIANTS,
);
writeIosAsset('LaunchIcon.imageset', createArtwork(roundIcon, VISIBLE_SIZE), [
  { idiom: 'universal', pointSizes: [LAUNCH_ICON_POINT_SIZE], scales: [2, 3] },
]);
