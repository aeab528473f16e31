import type { Page } from '@playwright/test';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** Types each value into the field of that label. */
export async function fillIn(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function submitSignIn(page: Page, { contact, password }) {
  await fillIn(page, { 'E-mail or phone': contact, Password: password });
  await press(page, 'Sign in');
}

export async function submitSignUp(page: Page, { displayName, username, contact, password }) {
  await fillIn(page, {
    'Display name': displayName,
    Username: username,
    'E-mail or phone': contact,
    Password: password,
  });
  await press(page, 'Continue');
}
