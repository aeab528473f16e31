/** Answers the system's picker, which a row of the open sheet calls up, with these files. */
export async function pickWith(page, source, ...paths) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source }).click();
  await (await choosing).setFiles(paths);
}

export const pickFromLibrary = (page, ...paths) => pickWith(page, 'Choose from library', ...paths);
