// Usage: npm run render:scores -- [--screen-width 390] [--beats 4] [--swapped] [ID...]
// Writes contact sheets of the scores to screenshots/, for checking the engraving by eye.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { z } from 'zod';
import { LIGHT_COLORS } from '../src/constants/theme';
import { EXERCISES, findExercise } from '../src/data/exerciseLibrary';
import type { Drawing } from '../src/notation/drawing/createDrawing';
import { getScoreDrawing } from '../src/notation/score/getScoreDrawing';
import { getScoreGeometry } from '../src/notation/scoreGeometry';
import type { Exercise } from '../src/types/exercise';
import { findChromium } from './findChromium';

const FONT_PATH =
  'node_modules/@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf';
/** The screen and card margins beside a score, in points. */
const SCORE_MARGIN = 48;
const SHEET_SIZE = { width: 1680, height: 1320 };
const CAPTION_HEIGHT = 40;

const optionsSchema = z.object({
  'screen-width': z.coerce.number().min(240).max(SHEET_SIZE.width).default(390),
  beats: z.coerce
    .number()
    .pipe(z.literal([2, 4, 8]))
    .default(4),
  swapped: z.boolean().default(false),
});

function getExercise(id: string): Exercise {
  const exercise = findExercise(id);
  if (!exercise) throw new Error(`no exercise has id=${id}`);
  return exercise;
}

function formatSvg({ width, height, viewBox, pathLayers, textLayers }: Drawing): string {
  const paths = pathLayers.map(({ color, strokeWidth, pathData }) =>
    strokeWidth === 0
      ? `<path d="${pathData}" fill="${LIGHT_COLORS[color]}"/>`
      : `<path d="${pathData}" fill="none" stroke="${LIGHT_COLORS[color]}" stroke-width="${strokeWidth}"/>`,
  );
  const texts = textLayers.map(
    ({ color, fontSize, text, xs, baselineYs }) =>
      `<text x="${xs.join()}" y="${baselineYs.join()}" font-size="${fontSize}" fill="${LIGHT_COLORS[color]}">${text}</text>`,
  );
  return `<svg width="${width}" height="${height}" viewBox="${viewBox}">${[...paths, ...texts].join('')}</svg>`;
}

function formatSheet(figures: readonly string[]): string {
  return `<style>
    @font-face { font-family: Barlow; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}); }
    body { display: flex; flex-wrap: wrap; align-content: start; margin: 0; font-family: Barlow; }
    figure { margin: 0 ${SCORE_MARGIN / 2}px; }
    figcaption { line-height: ${CAPTION_HEIGHT}px; color: ${LIGHT_COLORS.primary}; }
    svg { display: block; }
  </style>${figures.join('')}`;
}

async function renderScoreSheets(): Promise<void> {
  const { values, positionals: ids } = parseArgs({
    options: {
      'screen-width': { type: 'string' },
      beats: { type: 'string' },
      swapped: { type: 'boolean' },
    },
    allowPositionals: true,
  });
  const { 'screen-width': screenWidth, beats, swapped } = optionsSchema.parse(values);
  const geometry = getScoreGeometry(screenWidth - SCORE_MARGIN, beats);
  const figures = (ids.length > 0 ? ids.map(getExercise) : EXERCISES).map((exercise) => {
    const svg = formatSvg(getScoreDrawing(exercise, swapped, geometry));
    return `<figure><figcaption>${exercise.order} ${exercise.title.en}</figcaption>${svg}</figure>`;
  });
  const rowCount = Math.floor(
    SHEET_SIZE.height / (geometry.height * geometry.scale + CAPTION_HEIGHT),
  );
  const figuresPerSheet = rowCount * Math.floor(SHEET_SIZE.width / screenWidth);

  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: SHEET_SIZE, deviceScaleFactor: 2 });
    for (let sheetNumber = 1; figures.length > 0; sheetNumber++) {
      const path = `screenshots/scores-${screenWidth}pt-${beats}beats${swapped ? '-swapped' : ''}-${sheetNumber}.png`;
      await page.setContent(formatSheet(figures.splice(0, figuresPerSheet)));
      await page.screenshot({ path });
      console.log(path);
    }
  } finally {
    await browser.close();
  }
}

void renderScoreSheets();
