/** What only the platform's own decoders can make of a file. */
export interface Pictures {
  /** The first frame of a video, on this device or streamed, as the URI of a new JPEG file. */
  stillOf(videoUri: string): Promise<string>;
  blurhashOf(imageUri: string): Promise<string | null>;
}

export const STILL_EDGE = 720;
