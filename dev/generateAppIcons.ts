// Draws the launcher, notification and launch screen images of both phone projects.
import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { LIGHT_COLORS } from '../src/mobile/theme/palette';

const ANDROID_RESOURCES = new URL('../src/mobile/android/app/src/main/res/', import.meta.url);
const IOS_ASSETS = new URL('../src/mobile/ios/Reliefmark/Images.xcassets/', import.meta.url);
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const PNG_COLOR_TYPE_RGB = 2;

/** Lucide's `map-pin-plus-inside` (ISC licence), on its 24-unit grid. */
const GLYPH_PATH =
  'M20 10c0 4.993-5.539 10.193-7.399 11.799a1 1 0 0 1-1.202 0C9.539 20.193 4 14.993 4 10a8 8 0 0 1 16 0M12 7v6M9 10h6';
const GLYPH_GRID_SIZE = 24;

/** Lengths are in density-independent pixels. */
interface Artwork {
  size: number;
  glyphSize: number;
  glyphColor: string;
  tile?: { color: string; radius: number };
}

function buildTilePath(size: number, radius: number): string {
  const side = size - 2 * radius;
  const buildCorner = (x: number, y: number): string =>
    `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  return `M${radius} 0h${side}${buildCorner(1, 1)}v${side}${buildCorner(-1, 1)}h${-side}${buildCorner(-1, -1)}v${-side}${buildCorner(1, -1)}z`;
}

function renderPng({ size, glyphSize, glyphColor, tile }: Artwork, scale: number): Buffer {
  const offset = (size - glyphSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    ${tile ? `<path d="${buildTilePath(size, tile.radius)}" fill="${tile.color}"/>` : ''}
    <path d="${GLYPH_PATH}" transform="translate(${offset} ${offset}) scale(${glyphSize / GLYPH_GRID_SIZE})"
      fill="none" stroke="${glyphColor}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return new Resvg(svg, { fitTo: { mode: 'zoom', value: scale } }).render().asPng();
}

function buildVectorDrawable({ size, glyphSize, glyphColor, tile }: Artwork): string {
  const offset = (size - glyphSize) / 2;
  const scale = glyphSize / GLYPH_GRID_SIZE;
  const tileElement = tile
    ? `\n    <path android:fillColor="${tile.color}" android:pathData="${buildTilePath(size, tile.radius)}" />`
    : '';
  return `<!-- Written by npm run generate:icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp" android:height="${size}dp"
    android:viewportWidth="${size}" android:viewportHeight="${size}">${tileElement}
    <group android:translateX="${offset}" android:translateY="${offset}" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:pathData="${GLYPH_PATH}"
            android:strokeColor="${glyphColor}" android:strokeWidth="2"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
`;
}

const { logo, primary } = LIGHT_COLORS;

function createAppIcon(size: number, radius: number): Artwork {
  const tile = { color: primary.fill, radius };
  return { size, glyphSize: size * 0.7, glyphColor: primary.label, tile };
}

const launchLogo: Artwork = {
  size: 96,
  glyphSize: 60,
  glyphColor: logo.label,
  tile: { color: logo.fill, radius: 24 },
};

const drawables: Record<string, Artwork> = {
  // A launcher's mask keeps only the central 66 dp of an adaptive icon.
  ic_launcher_foreground: { size: 108, glyphSize: 48, glyphColor: primary.label },
  ic_notification: { size: 24, glyphSize: 24, glyphColor: primary.label },
  launch_logo: launchLogo,
};
for (const [name, artwork] of Object.entries(drawables)) {
  writeFileSync(new URL(`drawable/${name}.xml`, ANDROID_RESOURCES), buildVectorDrawable(artwork));
}

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  writeFileSync(
    new URL(`mipmap-${density}/ic_launcher.png`, ANDROID_RESOURCES),
    renderPng(createAppIcon(48, 10), scale),
  );
}

for (const scale of [2, 3]) {
  writeFileSync(
    new URL(`LaunchLogo.imageset/LaunchLogo@${scale}x.png`, IOS_ASSETS),
    renderPng(launchLogo, scale),
  );
}

// The App Store rejects an icon that has an alpha channel.
writeFileSync(
  new URL('AppIcon.appiconset/AppIcon.png', IOS_ASSETS),
  PNG.sync.write(PNG.sync.read(renderPng(createAppIcon(1024, 0), 1)), {
    colorType: PNG_COLOR_TYPE_RGB,
  }),
);
