import { expect, type Locator, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import { field, press } from './accountPages';

export const chatRow = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${escapeRegExp(title)}`) });

export const messageList = (page: Page) => page.getByRole('region', { name: 'Messages' });

/** A message with its sender, reactions, time and ticks. */
export const bubble = (page: Page, text: string | RegExp) =>
  page.getByRole('article').filter({ hasText: text });

/** `state` is one of Waiting to send, Failed, Sent, Delivered and Read. */
export const ticks = (within: Locator, state: string) =>
  within.getByRole('img', { name: state, exact: true });

export const composer = (page: Page) => field(page, 'Message');

export async function openChat(page: Page, title: string) {
  await chatRow(page, title).click();
  await expect(page.getByRole('button', { name: 'Chat options' })).toBeVisible();
}

export async function say(page: Page, text: string) {
  await composer(page).fill(text);
  await press(page, 'Send');
}

/** Holds a finger on something until its sheet is up. */
export async function hold(target: Locator) {
  const page = target.page();
  await target.hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}

export const holdMessage = (page: Page, text: string) =>
  hold(
    page.getByRole('article').getByText(text, { exact: true }).and(page.locator(':not(button *)')),
  );

/** Chooses a row of a message's sheet. */
export async function onMessage(page: Page, text: string, action: string) {
  await holdMessage(page, text);
  await choose(page, action);
}

/** Presses a button of the sheet or dialog that is up, and waits until that has gone. */
export async function choose(page: Page, name: string | RegExp) {
  const button = page.getByRole('dialog').getByRole('button', { name, exact: true });
  await button.click();
  await expect(button).toBeHidden();
}
