import { DARK_COLORS, LIGHT_COLORS } from '../../src/constants/theme';
import type { Colors } from '../../src/constants/theme';
import { createMetronomeMark } from '../../src/utils/createMetronomeMark';
import type { IconPath } from '../../src/utils/createMetronomeMark';

interface BitmapIcon {
  fileName: string;
  sizePixels: number;
  /** SVG elements in a 100 × 100 box, bottom layer first. */
  layers: string[];
}

const TILE_CORNER_RADIUS = 24;
const SQUARE_SCALE = 0.8;
const CIRCLE_SCALE = 0.72;
/** Keeps the mark inside the safe zone, a circle of 66 in the adaptive icon's 108 dp. */
const ADAPTIVE_SCALE = 0.5;

function drawGradient({ gradientStart, gradientEnd }: Colors, cornerRadius = 0): string {
  return `
    <linearGradient id="gradient" x2="1" y2="1">
      <stop stop-color="${gradientStart}" /><stop offset="1" stop-color="${gradientEnd}" />
    </linearGradient>
    <radialGradient id="highlight" cx="0.2" cy="0" r="0.9">
      <stop stop-color="${DARK_COLORS.gradientStart}" stop-opacity="0.3" />
      <stop offset="1" stop-color="${DARK_COLORS.gradientStart}" stop-opacity="0" />
    </radialGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#gradient)" />
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#highlight)" />`;
}

function drawMark(paths: IconPath[], scale: number): string {
  const elements = paths.map(
    ({ pathData, color, strokeWidth, isFilled }) =>
      `<path d="${pathData}" fill="${isFilled ? color : 'none'}" stroke="${color}"
        stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round" />`,
  );
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${elements.join('')}</g>`;
}

function addShadow(layer: string): string {
  return `
    <filter id="shadow" y="-20%" height="150%" x="-20%" width="140%">
      <feDropShadow dx="0" dy="1.5" stdDeviation="1.6" flood-opacity="0.2" />
    </filter>
    <g filter="url(#shadow)">${layer}</g>`;
}

const lightMark = createMetronomeMark(LIGHT_COLORS.onPrimary, DARK_COLORS.downbeat);
const darkMark = createMetronomeMark(DARK_COLORS.primary, DARK_COLORS.downbeat);
const darkTileMark = createMetronomeMark(DARK_COLORS.onPrimary, DARK_COLORS.onPrimary);
const monochromeMark = createMetronomeMark('white', 'white');

const gradient = drawGradient(LIGHT_COLORS);
const blackSquare = '<rect width="100" height="100" />';
const lightTile = [
  drawGradient(LIGHT_COLORS, TILE_CORNER_RADIUS),
  drawMark(lightMark, SQUARE_SCALE),
];
const darkTile = [
  drawGradient(DARK_COLORS, TILE_CORNER_RADIUS),
  drawMark(darkTileMark, SQUARE_SCALE),
];

function createIcon(fileName: string, layers: string[], sizePixels = 1024): BitmapIcon {
  return { fileName, layers, sizePixels };
}

export const BITMAP_ICONS = [
  createIcon('icon.png', [gradient, addShadow(drawMark(lightMark, SQUARE_SCALE))]),
  createIcon('icon-dark.png', [drawMark(darkMark, SQUARE_SCALE)]),
  createIcon('icon-tinted.png', [blackSquare, drawMark(monochromeMark, SQUARE_SCALE)]),
  createIcon('icon-watch.png', [gradient, addShadow(drawMark(lightMark, CIRCLE_SCALE))]),
  createIcon('adaptive-background.png', [gradient]),
  createIcon('adaptive-foreground.png', [drawMark(lightMark, ADAPTIVE_SCALE)]),
  createIcon('adaptive-monochrome.png', [drawMark(monochromeMark, ADAPTIVE_SCALE)]),
  createIcon('splash-light.png', lightTile, 512),
  createIcon('splash-dark.png', darkTile, 512),
  createIcon('favicon.png', lightTile, 96),
];
