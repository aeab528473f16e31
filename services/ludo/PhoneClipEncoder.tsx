import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RecordingView, useViewRecorder } from 'react-native-view-recorder';
import { CLIP, type ClipJob } from './clipEncoder';

/** The library's default falls with the frame rate, and would blur a clip as slow as this. */
const BITRATE = 1_200_000;

interface Slide {
  uri: string;
  onDisplay(): void;
  onError(): void;
}

/** Films a view that shows the stills in turn. Android copies the screen, so nothing may cover it. */
export function PhoneClipEncoder({ job }: { job: ClipJob }) {
  const { sessionId, record } = useViewRecorder();
  const [slide, setSlide] = useState<Slide>();

  useEffect(() => {
    const { frames, onProgress, resolve, reject } = job;
    const output = new File(Paths.cache, `${sessionId}.mp4`);
    const mounted = new AbortController();
    let stopWaiting = () => {};

    const show = (uri: string) =>
      new Promise<void>((onDisplay, fail) => {
        stopWaiting = onDisplay;
        setSlide({ uri, onDisplay, onError: () => fail(new Error('A still could not be drawn.')) });
      });

    record({
      ...CLIP,
      output: decodeURI(output.uri.replace('file://', '')),
      codec: 'h264',
      bitrate: BITRATE,
      totalFrames: frames.length,
      signal: mounted.signal,
      async onFrame({ frameIndex }) {
        const uri = frames[frameIndex];
        if (!uri || uri === frames[frameIndex - 1]) return;
        await show(uri);
        // A picture is reported as it is handed to its view, a frame before it reaches the screen.
        await new Promise(requestAnimationFrame);
      },
      onProgress: ({ framesEncoded }) => onProgress(framesEncoded / frames.length),
    }).then(
      () => resolve(output.uri),
      (error) => mounted.signal.aborted || reject(error),
    );

    return () => {
      mounted.abort();
      // The recorder looks at the signal only between frames.
      stopWaiting();
    };
  }, [job, record, sessionId]);

  return (
    <RecordingView sessionId={sessionId} style={StyleSheet.absoluteFill}>
      {slide && (
        <Image
          source={slide.uri}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
          onDisplay={slide.onDisplay}
          onError={slide.onError}
        />
      )}
    </RecordingView>
  );
}
