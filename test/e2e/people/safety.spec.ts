import { callApi } from '@/domain/call/api';
import { db } from '@/test/support/admin';
import { bubble, composer, onMessage, openChat, say, ticks } from '@/test/support/chatPages';
import { admit, randomId } from '@/test/support/client';
import { expect, goOffline, goOnline, test } from '@/test/support/fixture';
import { createMember } from '@/test/support/members';
import { connect } from '@/test/support/people';
import { button, confirm, rowOf, searchFor } from '@/test/support/peoplePages';

async function report(page, reason, note = '') {
  await page.getByRole('radio', { name: reason }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await button(page, 'Send report').click();
  await button(page, 'Done').click();
}

async function reportsAgainst({ uid }) {
  const { docs } = await db.collection('reports').where('targetUserId', '==', uid).get();
  return docs.map((each) => each.data());
}

test('acceptance 12: a block stops finding, messaging and calling, and a report is filed as open', async ({
  open,
}) => {
  const named = (displayName) => createMember({ displayName });
  const [ana, ben, cleo] = await Promise.all([named('Ana'), named('Ben'), named('Cleo')]);
  await connect(ana, ben);
  const [anas, bens] = await Promise.all([open(ana), open(ben)]);
  await searchFor(bens, ana.username);
  await rowOf(bens, ana).click();
  await confirm(bens, 'Profile', 'Message Ana');
  await say(bens, 'Buy my coins');
  await expect(button(bens, 'Voice call')).toBeVisible();

  await openChat(anas, 'Ben');
  await onMessage(anas, 'Buy my coins', 'Report');
  await report(anas, 'Spam');
  expect(await reportsAgainst(ben)).toMatchObject([{ message: { text: 'Buy my coins' } }]);

  await goOffline(bens);
  await say(bens, 'Last chance');
  await anas.getByRole('button', { name: /Profile$/ }).click();
  await button(anas, 'Block').click();
  await confirm(anas, 'Block Ben?', 'Block');
  await expect(anas.getByRole('dialog').getByText('You blocked this person.')).toBeVisible();

  await test.step('Ben cannot message, call or find Ana, and is not told why', async () => {
    await goOnline(bens);
    await expect(ticks(bubble(bens, 'Last chance'), 'Failed')).toBeVisible();
    await expect(composer(bens)).toBeHidden();
    await expect(button(bens, 'Voice call')).toBeHidden();
    await expect(bens.getByText(/block/i)).toBeHidden();

    const { call, stop } = await admit(ben);
    const placing = call(callApi.place, { callId: randomId(), calleeId: ana.uid, kind: 'voice' });
    await expect(placing.finally(stop)).rejects.toThrow('not connected');

    await button(bens, 'Back').click();
    await expect(bens.getByText('Nobody found.')).toBeVisible();
  });

  await test.step('Ana reports another member', async () => {
    await button(anas, 'Close').click();
    await expect(bubble(anas, 'Last chance')).toBeHidden();
    await button(anas, 'Back').click();
    await searchFor(anas, cleo.username);
    await rowOf(anas, cleo).click();
    await button(anas, 'Report').click();
    await report(anas, 'Harassment', 'Works with Ben');
    expect(await reportsAgainst(cleo)).toMatchObject([
      { reporterId: ana.uid, reason: 'harassment', note: 'Works with Ben', status: 'open' },
    ]);
  });

  await test.step('the blocked list lifts the block', async () => {
    await button(anas, 'Settings').click();
    await anas.getByRole('button', { name: 'Blocked' }).click();
    await button(anas, 'Unblock Ben').click();
    await expect(anas.getByText('Nobody is blocked.')).toBeVisible();
  });
});
