import { expect } from '@playwright/test';
import { openChat } from './chatPages';
import { createMember } from './members';
import { connect } from './people';

export const button = (within, name) => within.getByRole('button', { name, exact: true });

/** Answers the system's picker, which a row of the open sheet calls up, with these files. */
export async function pickWith(page, source, ...paths) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await choosing).setFiles(paths);
}

export const pickFromLibrary = (page, ...paths) => pickWith(page, 'Choose from library', ...paths);

export async function attach(page, ...paths) {
  await button(page, 'Attach').click();
  await pickFromLibrary(page, ...paths);
}

export const previewOn = (page) => page.getByRole('dialog', { name: 'Preview' });

export async function twoFriends() {
  const friends = await Promise.all(
    ['Ana Silva', 'Ben Okafor'].map((displayName) => createMember({ displayName })),
  );
  await connect(...friends);
  return friends;
}

export async function enterChat(page, { displayName }) {
  await openChat(page, displayName);
  return page;
}

/** Leaves the pointer down, once the note is a second long. */
export async function holdMicrophone(page) {
  const { x, y } = await button(page, 'Record voice note').boundingBox();
  await page.mouse.move(x + 22, y + 22);
  await page.mouse.down();
  await recordedFor(page, 1);
  return { slideBy: (right, down) => page.mouse.move(x + 22 + right, y + 22 + down, { steps: 6 }) };
}

export const recordedFor = (page, seconds) =>
  expect(page.getByRole('timer')).toHaveText(new RegExp(`0:(0[${seconds}-9]|[1-5])`));

/** The path of the file that the viewer hands to the share sheet. */
export async function saveFromViewer(page) {
  const saving = page.waitForEvent('download');
  await button(page, 'Save or share').click();
  return (await saving).path();
}
