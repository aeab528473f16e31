import { expect, type Page } from '@playwright/test';
import { button } from './peoplePages';

export const callScreen = (page: Page) => page.getByRole('dialog', { name: 'Call', exact: true });
export const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });
export const frame = (page: Page, name: 'Their video' | 'Your video' | 'Camera preview') =>
  page.getByRole('img', { name });

export async function accept(callee: Page, caller: Page) {
  await button(callee, 'Accept').click();
  for (const page of [callee, caller])
    await expect(callScreen(page).getByRole('timer')).toBeVisible();
}

/** Hangs up, and waits until both are back where they were. */
export async function hangUp(page: Page, peer: Page) {
  await button(page, 'Hang up').click();
  for (const each of [page, peer]) await expect(callScreen(each)).toBeHidden();
}
