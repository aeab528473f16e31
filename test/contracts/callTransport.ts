import { expect, test, type Page } from '@playwright/test';
import { build } from 'esbuild';
import { localUrl } from '@/dev/urls';
import {
  breakableLink,
  colourIn,
  expectSilence,
  expectSound,
  openDevices,
  withTwoCameras,
} from '@/test/support/callMedia';

async function bundle(modulePath: string) {
  const { outputFiles } = await build({
    stdin: {
      contents: `
        import { createCallTransport } from ${JSON.stringify(modulePath)};
        import { mountEnds } from './callTransport.page';
        mountEnds(createCallTransport);`,
      resolveDir: __dirname,
    },
    alias: { 'react-native': 'react-native-web' },
    jsx: 'automatic',
    bundle: true,
    write: false,
  });
  return outputFiles[0].text;
}

const tell = (page: Page, end: string, method: string, argument?: unknown) =>
  page.evaluate(
    ([name, key, value]) => window.ends[name].connection[key](value),
    [end, method, argument],
  );

const expectPicture = (page: Page, id: string, colour: string) =>
  expect.poll(() => colourIn(page.locator(`#${id}`))).toBe(colour);

/** Passes signals to and fro until both ends say that the link is up, or that it is down. */
const signalUntil = (page: Page, isUp: boolean) =>
  page.waitForFunction(
    (wanted) => {
      const { caller, callee } = window.ends;
      window.deliver(caller, callee);
      window.deliver(callee, caller);
      return caller.isUp === wanted && callee.isUp === wanted;
    },
    isUp,
    { timeout: 20_000 },
  );

async function linkUp(page: Page) {
  await page.evaluate(() => Object.values(window.ends).forEach((end) => end.connect()));
  await signalUntil(page, true);
}

/** What Morrow relies on in a `CallTransport`. The module exports `createCallTransport()`. */
export function transportContract(name: string, modulePath: string) {
  test.describe(`${name} as a CallTransport`, () => {
    test.use({ permissions: ['camera', 'microphone'] });

    test.beforeEach(async ({ context, page }) => {
      await withTwoCameras(context);
      // A browser gives the camera to a local address, but not to a blank page.
      const address = new URL('/contract', localUrl('app')).href;
      await page.route(address, (route) =>
        route.fulfill({ contentType: 'text/html', body: '<body>' }),
      );
      await page.goto(address);
      await page.addScriptTag({ content: await bundle(modulePath) });
    });

    test('it carries sound and picture, each only while it is on', async ({ page }) => {
      await linkUp(page);
      expect(await openDevices(page)).toEqual([]);
      await tell(page, 'caller', 'setMicrophoneOn', true);
      await tell(page, 'caller', 'setCamera', 'front');
      await tell(page, 'callee', 'setCamera', 'back');
      await expectPicture(page, 'caller-self', 'red');
      await expectPicture(page, 'callee-peer', 'red');
      await expectPicture(page, 'caller-peer', 'blue');
      await expectSound(page);

      await tell(page, 'caller', 'setMicrophoneOn', false);
      await tell(page, 'caller', 'setCamera', 'back');
      await expectPicture(page, 'callee-peer', 'blue');
      await expectSilence(page);

      for (const end of ['caller', 'callee']) await tell(page, end, 'setCamera', null);
      expect(await openDevices(page)).not.toContain('video');
    });

    test('closing releases even what is still opening, and the next call works', async ({
      page,
    }) => {
      await linkUp(page);
      await tell(page, 'callee', 'setMicrophoneOn', true);
      await tell(page, 'callee', 'setCamera', 'front');
      await tell(page, 'callee', 'close');
      await page.evaluate(async () => {
        const { connection } = window.ends.caller;
        const opening = [connection.setMicrophoneOn(true), connection.setCamera('front')];
        await new Promise((resolve) => setTimeout(resolve));
        connection.close();
        await Promise.allSettled(opening);
      });
      expect(await openDevices(page)).toEqual([]);

      await linkUp(page);
      const ends = await page.evaluate(() =>
        Object.values(window.ends).map(({ sent, errors }) => ({ sent, errors })),
      );
      for (const { sent, errors } of ends) {
        expect(errors).toEqual([]);
        expect(Math.max(...sent.map((signal) => Buffer.byteLength(signal)))).toBeLessThanOrEqual(
          30_000,
        );
      }
    });

    test('it tells of a link that breaks, and mends it', async ({ page }) => {
      const link = await breakableLink(page);
      await linkUp(page);
      await link.cut();
      await signalUntil(page, false);
      await link.mend();
      await signalUntil(page, true);
    });
  });
}
