export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** A row of a list, which is named by all that it shows. */
export const rowOf = (page, { username }) => page.getByRole('button', { name: `@${username}` });

export async function searchFor(page, text) {
  await openTab(page, 'Discover');
  await page.getByRole('searchbox', { name: 'Search people' }).fill(text);
}

export const confirm = (page, title, label) =>
  button(page.getByRole('dialog', { name: title }), label).click();
