import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PixelRatio, Platform, TurboModuleRegistry } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { captureStill } from '@/services/ludo/captureStill';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

// Only the recorder's native half is replaced, so its own loop drives the encoder.
const filmed = [];
const native = {
  startSession: jest.fn(),
  captureFrame: async () => filmed.push(screen.UNSAFE_getByType(Image).props.source),
  finishSession: jest.fn(),
  cancelSession: jest.fn(async () => {}),
};
const { get } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'get')
  .mockImplementation((name) => (name === 'ViewRecorder' ? native : get(name)));
const { PhoneClipEncoder } = require('@/services/ludo/PhoneClipEncoder');

function startEncoding(frames) {
  filmed.length = 0;
  const job = { frames, onProgress: jest.fn(), resolve: jest.fn(), reject: jest.fn() };
  render(<PhoneClipEncoder job={job} />);
  return job;
}

const stillOnShow = (source) => waitFor(() => screen.UNSAFE_getByProps({ source }));

test('each still is filmed once it is on show, into an H.264 file', async () => {
  const job = startEncoding(['file:///a.jpg', 'file:///b.jpg', 'file:///b.jpg']);
  fireEvent(await stillOnShow('file:///a.jpg'), 'display');
  const second = await stillOnShow('file:///b.jpg');
  expect(filmed).toEqual(['file:///a.jpg']);
  fireEvent(second, 'display');
  await waitFor(() => expect(job.resolve).toHaveBeenCalled());

  const [options] = native.startSession.mock.lastCall;
  expect(options).toMatchObject({ codec: 'h264', output: expect.stringMatching(/^\/.*\.mp4$/) });
  expect(filmed).toEqual(job.frames);
  expect(job.onProgress).toHaveBeenLastCalledWith(1);
  expect(job.resolve).toHaveBeenCalledWith(`file://${options.output}`);
});

test('a still that cannot be drawn fails the job', async () => {
  const job = startEncoding(['file:///a.jpg']);
  fireEvent(await stillOnShow('file:///a.jpg'), 'error');
  await waitFor(() => expect(job.reject).toHaveBeenCalled());
});

test('leaving the screen cancels the recorder, and is no failure', async () => {
  const job = startEncoding(['file:///a.jpg', 'file:///b.jpg']);
  await stillOnShow('file:///a.jpg');
  native.cancelSession.mockClear();
  screen.unmount();
  await waitFor(() => expect(native.cancelSession).toHaveBeenCalled());
  expect(job.reject).not.toHaveBeenCalled();
});

test('a still is a file URI of 720 pixels across', async () => {
  const isIos = Platform.OS === 'ios';
  captureRef.mockResolvedValue(isIos ? '/cache/still.jpg' : 'file:///cache/still.jpg');
  expect(await captureStill({})).toBe('file:///cache/still.jpg');
  expect(captureRef.mock.lastCall[1].width * (isIos ? PixelRatio.get() : 1)).toBe(720);
});
