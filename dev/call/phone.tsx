import { StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { MediaStream as NativeStream, registerGlobals, RTCView } from 'react-native-webrtc';
import { stayRunning } from './stayRunning';
import { webRtcTransport, type PictureProps } from './webRtcTransport';

// This gives the phone the browser's names for WebRTC, which the peer logic is written to.
registerGlobals();

function Picture({ stream, mirrored, inset }: PictureProps) {
  if (!(stream instanceof NativeStream)) return null;
  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={mirrored}
      objectFit="cover"
      zOrder={inset ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const createCallTransport = () =>
  webRtcTransport({
    Picture,
    // Stopping a track here only disables it.
    release: (stream) => stream instanceof NativeStream && stream.release(),
    startSound() {
      // As audio, it darkens the screen at the ear; the speaker is the member's choice.
      InCallManager.start({ media: 'audio' });
      const letSleep = stayRunning();
      return {
        // @ts-expect-error Its types omit null, which unlike false lets a headset take the sound.
        setSpeakerOn: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn || null),
        stop() {
          InCallManager.stop();
          letSleep();
        },
      };
    },
  });
