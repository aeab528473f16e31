import { takeStep } from '@/functions/src/people/requests';
import { serverContext } from '@/test/support/admin';
import { expect, goOffline, test } from '@/test/support/fixture';
import { createMember } from '@/test/support/members';
import { block, connect, sendRequest } from '@/test/support/people';
import { button, openTab, rowOf, searchFor } from '@/test/support/peoplePages';
import { picture } from '@/test/support/screens';

const named = (displayName) => createMember({ displayName });

test('Discover, profiles and reports', async ({ open }) => {
  const [ana, friend, asking, asked, declining] = await Promise.all([
    named('Ana Silva'),
    named('Marta Nwosu'),
    named('Maximiliana von Hohenberg-Nwosu'),
    named('Tunde Nwosu'),
    named('Ify Nwosu'),
    named('Zara Nwosu'),
  ]);
  const page = await open(ana);
  await openTab(page, 'Discover');
  await expect(page.getByText('No open requests.')).toBeVisible();
  await picture(page, 'people/discover-empty');

  await Promise.all([
    connect(ana, friend),
    sendRequest(asking, ana),
    sendRequest(ana, asked),
    sendRequest(ana, declining),
  ]);
  await takeStep({ ...(await serverContext()), uid: declining.uid }, 'decline', ana.uid);
  await expect(rowOf(page, declining)).toBeHidden();
  await picture(page, 'people/requests');

  await button(page, 'My link').click();
  await picture(page, 'people/own-link');
  await button(page, 'Close').click();

  await searchFor(page, 'nwosu');
  await expect(rowOf(page, friend)).toBeVisible();
  await picture(page, 'people/search');
  await rowOf(page, friend).click();
  await picture(page, 'people/profile');
  await button(page, 'Report').click();
  await button(page, 'Send report').click();
  await picture(page, 'people/report');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Report sent.')).toBeVisible();
  await picture(page, 'people/report-sent');
  await button(page, 'Done').click();

  await goOffline(page);
  await picture(page, 'people/discover-offline');
});

test('the blocked list and notifications', async ({ open }) => {
  const [ana, pest] = await Promise.all([named('Ana Silva'), named('Crypto Deals')]);
  await block(ana, pest);
  const page = await open(ana, { permissions: [] });
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: 'Blocked' }).click();
  await expect(rowOf(page, pest)).toBeVisible();
  await picture(page, 'people/blocked');
  await button(page, 'Back').click();
  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByRole('switch', { name: 'Calls' })).toBeVisible();
  await picture(page, 'people/notifications');
});
