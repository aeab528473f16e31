// Renders the icons and the splash picture from assets/logo.svg: `node dev/ui/renderIcons.mjs`.
import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const square = '#sky { rx: 0 }';
const sunAlone = (scale) =>
  `#sky { display: none } #sun { transform-origin: center; scale: ${scale} }`;

const pictures = [
  { name: 'icon', size: 1024, css: square },
  // Android's launchers crop to the middle two thirds.
  { name: 'adaptive-icon', size: 1024, css: sunAlone(0.64) },
  { name: 'adaptive-background', size: 432, css: `${square} #sun { display: none }` },
  { name: 'notification-icon', size: 96, css: sunAlone(1.25) },
  { name: 'splash', size: 512, css: '' },
  { name: 'favicon', size: 64, css: '' },
];

const logo = readFileSync('assets/logo.svg', 'utf8');
const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
const browser = await chromium.launch({ executablePath });
const page = await browser.newPage();

for (const { name, size, css } of pictures) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>svg { position: fixed; inset: 0; width: 100%; height: 100% } ${css}</style>${logo}`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}

await browser.close();
