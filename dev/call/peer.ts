import { debounce, noop } from 'es-toolkit';
import { SECOND } from '@/domain/time';
import type { ConnectOptions } from '@/services/call/callTransport';
import { oneAtATime } from '@/utils/oneAtATime';

type TrackKind = 'audio' | 'video';

type PeerSignal = { description: RTCSessionDescriptionInit } | { candidate: RTCIceCandidateInit };

/** A link that is down for this long is not coming back by the same route. */
const RESTART_AFTER = 4 * SECOND;
/** Candidates come within milliseconds, and each signal costs a write. */
const GATHER_TIME = 10;

/**
 * One end of a WebRTC connection. Sound and picture are both negotiated at the start, with no
 * track, so that turning either on needs no new offer. Only the caller offers, so none collide.
 */
export function openPeer(
  { isCaller, send, onLink, onError }: ConnectOptions,
  onTrack: (track: MediaStreamTrack) => void,
) {
  // No STUN or TURN server: both ends are on one network.
  const peer = new RTCPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });
  const outgoing = new Map<string, MediaStreamTrack | null>();
  const inTurn = oneAtATime();
  let isClosed = false;

  const unsent: PeerSignal[] = [];
  const sendSoon = debounce(() => isClosed || send(JSON.stringify(unsent.splice(0))), GATHER_TIME);
  function post(signal: PeerSignal) {
    unsent.push(signal);
    sendSoon();
  }

  const step = (work: () => Promise<unknown>) =>
    inTurn(async () => isClosed || work()).catch((error) => isClosed || onError(error));

  // It goes at once and ahead of its candidates, since the other end can do nothing without it.
  function describe(description: RTCSessionDescriptionInit) {
    post({ description });
    sendSoon.flush();
    return peer.setLocalDescription(description);
  }

  const attachTracks = () =>
    Promise.all(
      peer
        .getTransceivers()
        .map(({ sender, receiver }) =>
          sender.replaceTrack(outgoing.get(receiver.track.kind) ?? null),
        ),
    );

  const restartUnlessUp = debounce(() => {
    if (peer.connectionState === 'connected' || peer.signalingState !== 'stable') return;
    void step(async () => describe(await peer.createOffer({ iceRestart: true })));
  }, RESTART_AFTER);

  async function receive(signal: PeerSignal) {
    // A candidate from before a restart is refused, and is not needed.
    if ('candidate' in signal) return peer.addIceCandidate(signal.candidate).catch(noop);

    await peer.setRemoteDescription(signal.description);
    if (isCaller) return restartUnlessUp();
    for (const transceiver of peer.getTransceivers()) transceiver.direction = 'sendrecv';
    await describe(await peer.createAnswer());
    await attachTracks();
  }

  peer.ontrack = ({ track }) => isClosed || onTrack(track);
  peer.onicecandidate = ({ candidate }) => {
    // Nothing can connect to an active TCP candidate.
    if (!candidate || candidate.candidate.includes('tcptype active')) return;
    post({ candidate: candidate.toJSON() });
  };
  peer.onconnectionstatechange = () => {
    if (isClosed) return;
    onLink(peer.connectionState === 'connected');
    if (isCaller) restartUnlessUp();
  };

  if (isCaller) {
    peer.addTransceiver('audio');
    peer.addTransceiver('video');
    void step(async () => describe(await peer.createOffer()));
  }

  return {
    receive: (batch: string) =>
      void step(async () => {
        for (const signal of JSON.parse(batch)) await receive(signal);
      }),
    async setTrack(kind: TrackKind, track: MediaStreamTrack | null) {
      outgoing.set(kind, track);
      await step(attachTracks);
    },
    close() {
      isClosed = true;
      restartUnlessUp.cancel();
      peer.close();
    },
  };
}
