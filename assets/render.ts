// Renders the icons and the splash from mark.svg: npx tsx assets/render.ts
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { colors } from '../src/theme';
import { launchOptions } from '../test/browser/support/chromium';

const IMAGES = [
  { name: 'assets/icon', size: 1024, scale: 1, background: colors.page },
  { name: 'assets/favicon', size: 96, scale: 1.2, background: colors.page },
  { name: 'assets/adaptive-icon', size: 1024, scale: 0.68, background: 'none' },
  { name: 'assets/splash', size: 1024, scale: 0.8, background: 'none' },
  { name: 'public/icon-192', size: 192, scale: 1, background: colors.page },
  { name: 'public/icon-512', size: 512, scale: 1, background: colors.page },
];

async function render() {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(launchOptions);
  for (const { name, size, scale, background } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body{margin:0;background:${background}}svg{scale:${scale}}</style>${mark}`);
    await page.screenshot({ path: `${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void render();
