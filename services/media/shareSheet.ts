interface SharedFile {
  /** A file on this device. */
  uri: string;
  contentType: string;
  /** What the sheet calls it, with its extension. */
  name: string;
}

/** The system's share sheet, from which a file can also be saved. */
export interface ShareSheet {
  share(file: SharedFile): Promise<void>;
}
