import { expect } from '@playwright/test';
import { pickFromLibrary } from './mediaPages';
import { button } from './peoplePages';

export const messageField = (page) => page.getByRole('textbox', { name: 'Message', exact: true });
export const lockRow = (page, line) => page.getByRole('button', { name: line });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

export async function addressTo(page, name) {
  await page.getByRole('button', { name: /^To / }).click();
  await page.getByRole('dialog', { name: 'Who is it for?' }).getByRole('button', { name }).click();
}

export async function pickDay(page, day) {
  await page.getByRole('button', { name: 'Choose a day' }).click();
  await page.getByLabel('Day', { exact: true }).fill(day);
  await button(page, 'Choose this day').click();
}

export async function addFile(page, path) {
  await button(page, 'Add a photo or video').click();
  await pickFromLibrary(page, path);
}

export async function sealIt(page) {
  await button(page, 'Seal it').click();
  await expect(page.getByText("Can't be edited after sending.")).toBeVisible();
  await button(page, 'Seal and send').click();
}

export async function sealAndLeave(page) {
  await sealIt(page);
  await expect(heading(page, 'Sealed')).toBeVisible();
  await button(page, 'Done').click();
}
