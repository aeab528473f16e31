import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { seriousFindings } from './accessibility';
import { settle } from './settle';

const folder = path.resolve(__dirname, '../../screens');
const smallPhone = { width: 320, height: 640 };
const largeTypeScale = 1.35;

/**
 * Takes the screen light, dark, and on a small phone in large type, and lays the three side by side
 * in `screens/<name>.png`. A serious accessibility finding fails the test without stopping it.
 */
export async function picture(page: Page, name: string) {
  const take = async (variant: string) => {
    await settle(page);
    return page.screenshot({ path: path.join(folder, 'single', `${name}.${variant}.png`) });
  };

  await page.emulateMedia({ colorScheme: 'light' });
  const light = await take('light');
  const findings = await seriousFindings(page);

  await page.emulateMedia({ colorScheme: 'dark' });
  const dark = await take('dark');
  findings.push(...(await seriousFindings(page, ['color-contrast'])).map((line) => `dark ${line}`));
  await page.emulateMedia({ colorScheme: 'light' });

  const viewport = page.viewportSize()!;
  await page.setViewportSize(smallPhone);
  await settle(page);
  const largeType = await enlargeType(page);
  const small = await take('small');
  await largeType.evaluate((sheet) => sheet.remove());
  await page.setViewportSize(viewport);

  await laySideBySide(page, [light, dark, small], path.join(folder, `${name}.png`));
  expect.soft(findings, `serious accessibility findings on ${name}`).toEqual([]);
}

/** A browser has no text size setting, so this scales text as a phone would, and leaves icons be. */
function enlargeType(page: Page) {
  return page.evaluateHandle((scale) => {
    const texts = [...document.body.querySelectorAll('*')].filter(
      (element) =>
        element.matches('input, textarea') ||
        (element instanceof HTMLElement &&
          [...element.childNodes].some(
            (node) => node instanceof Text && /[^\s\p{Co}]/u.test(node.data),
          )),
    );
    const sheet = document.createElement('style');
    for (const element of texts) {
      // The tab bar's labels turn scaling off, which a browser has no way to show.
      if (element.closest('[data-testid=tab-bar]')) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.setAttribute('data-type', `${fontSize}/${lineHeight}`);
      sheet.append(`[data-type="${fontSize}/${lineHeight}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`);
    }
    return document.head.appendChild(sheet);
  }, largeTypeScale);
}

async function laySideBySide(page: Page, pictures: Buffer[], file: string) {
  const scale = await page.evaluate(() => devicePixelRatio);
  const sheet = await page
    .context()
    .browser()!
    .newPage({ viewport: { width: 1200, height: 900 }, isMobile: false });
  const images = pictures.map(
    (png) => `<img srcset="data:image/png;base64,${png.toString('base64')} ${scale}x">`,
  );
  await sheet.setContent(
    `<main style="display: inline-flex; align-items: start; gap: 12px; padding: 12px; background: gray">${images.join('')}</main>`,
  );
  await sheet.locator('main').screenshot({ path: file });
  await sheet.close();
}
