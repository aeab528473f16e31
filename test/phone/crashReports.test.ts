import { NativeModules } from 'react-native';
import { eventIn, PRIVATE, talkativeError } from '@/test/support/crashes';

// Only the SDK's native half is replaced: it is what takes the bytes off the phone.
const native = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(),
  setUser: jest.fn(),
  fetchNativeRelease: async () => ({ id: 'app.morrow', version: '1.0.0', build: '7' }),
  fetchNativeDeviceContexts: async () => ({ contexts: { device: { name: PRIVATE[0] } } }),
};
NativeModules.RNSentry = new Proxy(native, {
  get: (known, name) => known[name] ?? (async () => null),
});
const { close } = require('@sentry/react-native');
const { startCrashReports } = require('@/lib/sentry');

// A development build would ask Metro to make sense of the stack.
globalThis.__DEV__ = false;
afterAll(() => close());

test("the app's crash report names the member by id, and quotes nothing of theirs", async () => {
  const sent = new Promise((resolve) => native.captureEnvelope.mockImplementation(resolve));
  const crashes = startCrashReports('https://key@sentry.test/1');
  crashes.identify('uid1');
  crashes.report(talkativeError());

  const envelope = Buffer.from(await sent, 'base64').toString();
  const event = eventIn(envelope);
  expect(event.user).toEqual({ id: 'uid1' });
  expect(event.release).toBe('app.morrow@1.0.0+7');
  const thrown = event.exception.values.find(({ type }) => type === 'TypeError');
  expect(thrown.value).toBe('EENVELOPE');
  expect(thrown.stacktrace.frames.at(-1).function).toContain('talkativeError');
  for (const secret of PRIVATE) expect(envelope).not.toContain(secret);

  // A native crash is put together from these alone.
  expect(native.initNativeSdk.mock.lastCall[0]).toMatchObject({
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
  });
  expect(native.setUser).toHaveBeenLastCalledWith({ id: 'uid1' }, {});
});
