import type { Page } from '@playwright/test';

/** Waits until the page has stood still for some frames, or for a second if it never does. */
export async function settle(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    let stillFrames = 0;
    const changes = new MutationObserver(() => (stillFrames = 0));
    changes.observe(document, { subtree: true, childList: true, attributes: true });

    for (let frame = 0; frame < 60 && stillFrames < 6; frame++) {
      await new Promise(requestAnimationFrame);
      const moving = document
        .getAnimations()
        .some(
          ({ playState, effect }) =>
            playState === 'running' && effect?.getTiming().iterations !== Infinity,
        );
      stillFrames = moving ? 0 : stillFrames + 1;
    }
    changes.disconnect();
  });
}
