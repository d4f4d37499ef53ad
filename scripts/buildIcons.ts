import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium';
import { ANDROID_RESOURCES } from './icons/androidResources';
import { BITMAP_ICONS } from './icons/bitmapIcons';

const ROOT_DIRECTORY = path.join(__dirname, '..');

async function writeBitmapIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { fileName, sizePixels, layers } of BITMAP_ICONS) {
      await page.setViewportSize({ width: sizePixels, height: sizePixels });
      await page.setContent(
        `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${layers.join('')}</svg>`,
      );
      const outputPath = path.join(ROOT_DIRECTORY, 'assets/images', fileName);
      await page.screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

async function writeAndroidResources(): Promise<void> {
  for (const [relativePath, contents] of Object.entries(ANDROID_RESOURCES)) {
    const outputPath = path.join(ROOT_DIRECTORY, relativePath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, contents);
  }
}

void Promise.all([writeBitmapIcons(), writeAndroidResources()]);
