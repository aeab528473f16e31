import { expect, type BrowserContext, type Locator, type Page } from '@playwright/test';

/** Keeps calls on the loopback address, and lets a test see each connection and captured track. */
export const watchMedia = (context: BrowserContext) =>
  context.addInitScript(() => {
    if (!navigator.mediaDevices) return;
    const seen = (window.seenMedia = { peers: [], tracks: [], players: new Set(), vibration: 0 });

    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        seen.peers.push(this);
      }
      async addIceCandidate(candidate) {
        if (candidate.candidate.includes(' 127.0.0.1 ')) await super.addIceCandidate(candidate);
      }
      setRemoteDescription({ type, sdp }) {
        return super.setRemoteDescription({ type, sdp: sdp.replace(/a=candidate.*\r\n/g, '') });
      }
    };

    const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream =
        (wanted.video && window.paintCamera?.(wanted.video)) || (await capture(wanted));
      seen.tracks.push(...stream.getTracks());
      return stream;
    };

    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      seen.players.add(this);
      return play.call(this);
    };
    navigator.vibrate = (pattern) => Boolean((seen.vibration = pattern));
  });

/** Chromium fakes only one camera. This gives two: the front one sees red, and the back one blue. */
export async function withTwoCameras(context: BrowserContext) {
  await watchMedia(context);
  await context.addInitScript(() => {
    window.paintCamera = (wanted) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 160, height: 120 });
      const brush = canvas.getContext('2d');
      brush.fillStyle = JSON.stringify(wanted).includes('environment') ? 'blue' : 'red';
      const stream = canvas.captureStream();
      const painting = setInterval(
        () => (stream.active ? brush.fillRect(0, 0, 160, 120) : clearInterval(painting)),
        100,
      );
      return stream;
    };
  });
}

/** The colour of the video inside an element. */
export const colourIn = (frame: Locator) =>
  frame.evaluate((element) => {
    const video = element.querySelector('video');
    if (!video?.videoWidth) return 'none';
    const brush = new OffscreenCanvas(1, 1).getContext('2d');
    brush.drawImage(video, 0, 0, 1, 1);
    const [red, , blue] = brush.getImageData(0, 0, 1, 1).data;
    if (Math.abs(red - blue) < 150) return 'none';
    return red > blue ? 'red' : 'blue';
  });

/** The energy of the next 1.2 s of sound on the newest connection. The fake microphone beeps every second. */
const energyHeard = (page: Page) =>
  page.evaluate(async () => {
    const read = async () => {
      const stats = [...(await window.seenMedia.peers.at(-1).getStats()).values()];
      return (
        stats.find(({ type, kind }) => type === 'inbound-rtp' && kind === 'audio')
          ?.totalAudioEnergy ?? 0
      );
    };
    const before = await read();
    await new Promise((resolve) => setTimeout(resolve, 1200));
    return (await read()) - before;
  });

const steadily = { intervals: [0] };
export const expectSound = (page: Page) =>
  expect.poll(() => energyHeard(page), steadily).toBeGreaterThan(0.001);
export const expectSilence = (page: Page) =>
  expect.poll(() => energyHeard(page), steadily).toBeLessThan(1e-6);

/** The kinds of the captured tracks that have not been stopped. */
export const openDevices = (page: Page) =>
  page.evaluate(() =>
    window.seenMedia.tracks
      .filter(({ readyState }) => readyState === 'live')
      .map(({ kind }) => kind)
      .sort(),
  );

/** The names of the tones that are playing, and "vibration". */
export const alerts = (page: Page) =>
  page.evaluate(() => {
    const { players, vibration } = window.seenMedia;
    const tones = [...players]
      .filter(({ paused }) => !paused)
      .map(({ src }) => /tones\/(\w+)/.exec(src)?.[1]);
    return vibration ? [...tones, 'vibration'] : tones;
  });

/**
 * Gives a switch that cuts a page's call packets, which going offline does not. Chromium shapes only
 * the sockets that open after it has been told to, so call this before the call.
 */
export async function breakableLink(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const setCut = (isCut: boolean) =>
    devTools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 1,
      downloadThroughput: -1,
      uploadThroughput: -1,
      packetLoss: isCut ? 100 : 0,
    });
  await devTools.send('Network.enable');
  await setCut(false);
  return { cut: () => setCut(true), mend: () => setCut(false) };
}
