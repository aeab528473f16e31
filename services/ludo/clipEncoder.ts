import type { ComponentType } from 'react';

/** H.264 needs even sides. One still is one frame, so the rate is also the pace of the moves. */
export const CLIP = { width: 720, height: 900, fps: 4 };
export const CLIP_ASPECT = CLIP.width / CLIP.height;

export interface ClipJob {
  /** The URI of a still for each frame. */
  frames: string[];
  onProgress(fraction: number): void;
  /** Takes the URI of a temporary MP4. */
  resolve(uri: string): void;
  reject(error: unknown): void;
}

/**
 * Turns stills into a video. It is a component because a phone does so by filming a view: mounting
 * it starts the job, and unmounting it abandons the job without settling it.
 */
export type ClipEncoder = ComponentType<{ job: ClipJob }>;
