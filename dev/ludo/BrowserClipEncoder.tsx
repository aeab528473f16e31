import { useEffect, useRef } from 'react';
import { CLIP, type ClipJob } from '@/services/ludo/clipEncoder';
import { blobAt } from '../media/browser/files';

async function encode(
  canvas: HTMLCanvasElement,
  { frames, onProgress }: ClipJob,
  signal: AbortSignal,
) {
  const { BufferTarget, CanvasSource, Mp4OutputFormat, Output, QUALITY_HIGH } =
    await import('mediabunny');
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new CanvasSource(canvas, {
    codec: 'avc',
    fullCodecString: 'avc1.42001f',
    bitrate: QUALITY_HIGH,
  });
  output.addVideoTrack(source, { frameRate: CLIP.fps });
  await output.start();

  for (const [index, uri] of frames.entries()) {
    if (signal.aborted) await output.cancel();
    signal.throwIfAborted();
    const still = await createImageBitmap(await blobAt(uri));
    canvas.getContext('2d')?.drawImage(still, 0, 0, CLIP.width, CLIP.height);
    still.close();
    await source.add(index / CLIP.fps, 1 / CLIP.fps);
    onProgress((index + 1) / frames.length);
  }
  await output.finalize();
  return URL.createObjectURL(new Blob([output.target.buffer ?? ''], { type: 'video/mp4' }));
}

export function BrowserClipEncoder({ job }: { job: ClipJob }) {
  const canvas = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    if (!canvas.current) return;
    const mounted = new AbortController();
    encode(canvas.current, job, mounted.signal).then(
      job.resolve,
      (error) => mounted.signal.aborted || job.reject(error),
    );
    return () => mounted.abort();
  }, [job]);

  return (
    <canvas
      ref={canvas}
      width={CLIP.width}
      height={CLIP.height}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
