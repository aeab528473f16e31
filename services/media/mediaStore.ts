export interface Transfer {
  /** Cancels the transfer, which then rejects. */
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * Where photos, videos and voice notes are kept. A method rejects with a `Refusal` when trying
 * again cannot help; any other error counts as the network's, and the app tries again.
 */
export interface MediaStore {
  /** Streams a file of this device to the store. Repeating it is harmless, and it is all or nothing. */
  put(
    mediaKey: string,
    file: { uri: string; contentType: string },
    transfer?: Transfer,
  ): Promise<void>;
  /** An address that serves the file and its ranges for an hour. Refuses a missing file as `not-found`. */
  getUrl(mediaKey: string): Promise<string>;
  /** For the uploader alone. Deleting a missing file succeeds. */
  delete(mediaKey: string): Promise<void>;
}

/** Opens the store for a member, whom their Firebase ID token proves to it. */
export type ConnectMediaStore = (getIdToken: () => Promise<string>) => MediaStore;
