import path from 'node:path';
import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
  LaunchOptions,
  Page,
} from '@playwright/test';
import { findChromium } from '@/dev/programs';
import { localUrl } from '@/dev/urls';

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  env: { ...process.env, FONTCONFIG_FILE: path.join(__dirname, 'fonts.conf') },
  args: [
    '--use-fake-device-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--autoplay-policy=no-user-gesture-required',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--disable-gpu',
    // No name but the machine's own resolves, so a test can reach nothing outside.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost, EXCLUDE *.localhost',
  ],
};

export const phoneOptions: BrowserContextOptions = {
  baseURL: localUrl('app'),
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  permissions: ['camera', 'microphone', 'notifications', 'clipboard-read', 'clipboard-write'],
};

export interface PhoneOptions extends BrowserContextOptions {
  /** Runs before the app loads: the place for init scripts, routes and the browser's clock. */
  prepare?: (context: BrowserContext) => Promise<unknown>;
}

export interface Credentials {
  contact: string;
  password: string;
}

/** Opens the app in a browser context of its own, which is as separate as another phone. */
export async function openApp(browser: Browser, { prepare, ...options }: PhoneOptions = {}) {
  const context = await browser.newContext({ ...phoneOptions, ...options });
  await prepare?.(context);
  const page = await context.newPage();
  await page.goto('/');
  return page;
}

export async function signIn(page: Page, { contact, password }: Credentials) {
  // Several phones often start at once, on few cores.
  const patiently = { timeout: 30_000 };
  await page.getByRole('textbox', { name: 'E-mail or phone' }).fill(contact, patiently);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page
    .getByRole('tab', { includeHidden: true })
    .first()
    .waitFor({ state: 'attached', ...patiently });
}

export const goOffline = (page: Page) => page.context().setOffline(true);
export const goOnline = (page: Page) => page.context().setOffline(false);

export const sendToBackground = (page: Page) => setVisibility(page, 'hidden');
export const bringToForeground = (page: Page) => setVisibility(page, 'visible');

/** A headless page is always visible, so this tells the app what a browser would. */
function setVisibility(page: Page, state: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
