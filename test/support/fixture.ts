import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { openApp, signIn, type Credentials, type PhoneOptions } from './browser';
import { resetClock } from './clock';
import { dropClosedBrowsers, keepStreamsMoving } from './browserStreams';

export { expect };
export { expectAccessible } from './accessibility';
export { goOffline, goOnline, sendToBackground, bringToForeground, signIn } from './browser';

interface Phones {
  /** A fresh install, on the Welcome screen. */
  openSignedOut: (options?: PhoneOptions) => Promise<Page>;
  /** A phone of the member's own, signed in. */
  open: (member: Credentials, options?: PhoneOptions) => Promise<Page>;
}

export const test = base.extend<Phones>({
  openSignedOut: async ({ browser }, provide, testInfo) => {
    const contexts: BrowserContext[] = [];
    const uncaught: string[] = [];
    const logged = new Set<string>();
    const stopTouching = keepStreamsMoving();

    await provide((options) =>
      openApp(browser, {
        ...options,
        prepare: async (context) => {
          const phone = `phone ${contexts.push(context)}`;
          context.on('weberror', (event) => {
            uncaught.push(`${phone}: ${event.error().stack || event.error().message}`);
          });
          context.on('console', (message) => {
            if (message.type() === 'error') logged.add(`${phone}: ${message.text()}`);
          });
          await options?.prepare?.(context);
        },
      }),
    );

    stopTouching();
    await Promise.all(contexts.map((context) => context.close()));
    await Promise.all([resetClock(), dropClosedBrowsers()]);
    if (testInfo.status !== testInfo.expectedStatus) logged.forEach((line) => console.error(line));
    expect(uncaught, 'uncaught errors in the app').toEqual([]);
  },

  open: async ({ openSignedOut }, provide) => {
    await provide(async (member, options) => {
      const page = await openSignedOut(options);
      await signIn(page, member);
      return page;
    });
  },
});
