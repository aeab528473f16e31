import { watchMedia } from '@/test/support/callMedia';
import { accept, callScreen, frame, hangUp, toggle } from '@/test/support/callPages';
import { createCircle } from '@/test/support/callRecords';
import { makeGroup } from '@/test/support/chat';
import { openChat } from '@/test/support/chatPages';
import { expect, test } from '@/test/support/fixture';
import { button } from '@/test/support/peoplePages';
import { picture } from '@/test/support/screens';

test('calls', async ({ open }) => {
  const [ana, ben, cleo] = await createCircle(
    'Ana Silva',
    'Benedict Okafor-Lindqvist',
    'Cleo Park',
  );
  const [a, b] = await Promise.all([ana, ben].map((each) => open(each, { prepare: watchMedia })));
  await openChat(a, ben.displayName);
  await openChat(b, ana.displayName);

  await button(a, 'Video call').click();
  await expect(frame(b, 'Camera preview')).toBeVisible();
  await picture(a, 'call/calling');
  await picture(b, 'call/incoming-video');
  await accept(b, a);
  await toggle(b, 'Mute').click();
  await expect(callScreen(a)).toContainText('Muted');
  await picture(a, 'call/video');
  await toggle(a, 'Camera').click();
  await toggle(b, 'Camera').click();
  await expect(callScreen(a)).toContainText('Camera off');
  await picture(a, 'call/cameras-off');
  await button(a, 'Minimise call').click();
  await picture(a, 'call/return-bar');
  await a.getByRole('button', { name: 'Return to the call' }).click();
  await hangUp(b, a);

  await button(a, 'Voice call').click();
  await button(b, 'Decline').click();
  await expect(callScreen(a)).toBeHidden();

  await button(a, 'Back').click();
  await makeGroup(ana, [ben, cleo], 'Hikers');
  await openChat(a, 'Hikers');
  await button(a, 'Video call').click();
  await picture(a, 'call/group');
  await a.close();

  const refusing = await open(ana, { prepare: watchMedia, permissions: [] });
  await openChat(refusing, ben.displayName);
  await button(b, 'Voice call').click();
  await expect(button(refusing, 'Accept')).toBeDisabled();
  await picture(refusing, 'call/incoming-no-microphone');
  await hangUp(b, refusing);
  const missed = refusing.getByRole('button', { name: /^Missed voice call/ });
  await expect(missed).toBeVisible();
  await picture(refusing, 'call/lines');
  await missed.click();
  await picture(refusing, 'call/no-microphone');
});
