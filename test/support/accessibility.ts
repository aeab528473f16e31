import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { settle } from './settle';

/** What axe finds serious or critical on the page, a line for each element. */
export async function seriousFindings(page: Page, onlyRules?: string[]) {
  // The legacy mode spares a second page for each check, and the app has no frames to miss.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (onlyRules ? axe.withRules(onlyRules) : axe).analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, help, nodes }) =>
      nodes.map(({ html, any, all, none }) => {
        const reason = [...any, ...all, ...none][0]?.message ?? help;
        return `${id}: ${reason}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`;
      }),
    );
}

export async function expectAccessible(page: Page) {
  await settle(page);
  expect(await seriousFindings(page), 'serious accessibility findings').toEqual([]);
}
