import { beforeEach, expect, jest, test } from '@jest/globals';
import { phoneTray } from '@/services/push/phoneTray';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id) => mockSystem.channels.add(id),
  requestPermissionsAsync: async () => mockSystem.prompts++,
  scheduleNotificationAsync: async (request) =>
    mockSystem.shown.set(request.identifier, { request }),
  getPresentedNotificationsAsync: async () => [...mockSystem.shown.values()],
  dismissNotificationAsync: async (id) => mockSystem.shown.delete(id),
  getLastNotificationResponse: () => mockSystem.taps.at(-1) ?? null,
  clearLastNotificationResponse: () => mockSystem.taps.splice(0),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

let mockSystem;
beforeEach(() => {
  mockSystem = { channels: new Set(), shown: new Map(), taps: [], prompts: 0 };
});

const show = (id, link) => phoneTray.show({ kind: 'message', id, title: 'Ana', body: 'Hi', link });

test('the tap that started the app opens its link, and only once', async () => {
  await show('one', 'chat/ana');
  mockSystem.taps.push({ notification: mockSystem.shown.get('one') });
  const open = jest.fn();
  phoneTray.onTap(open)();
  phoneTray.onTap(open)();
  expect(open.mock.calls).toEqual([['chat/ana']]);
});

test("a screen's notices are dismissed, and no others", async () => {
  await Promise.all([show('one', 'chat/ana'), show('two', 'chat/ben'), show('three', 'chat/ana')]);
  await phoneTray.dismiss(({ link }) => link === 'chat/ana');
  expect([...mockSystem.shown.keys()]).toEqual(['two']);
});

test('an install prompts once, and a notice goes to a channel that exists', async () => {
  await phoneTray.askOnce();
  await phoneTray.askOnce();
  await show('one', 'chat/ana');
  expect(mockSystem.prompts).toBe(1);
  expect(mockSystem.channels).toContain(mockSystem.shown.get('one').request.trigger.channelId);
});
