import type { FileReader } from '@/domain/media/mp4/boxes';
import type { Transfer } from './mediaStore';

/** The system may clear a `cache` folder whenever it likes. A `durable` one it leaves alone. */
export type Lifetime = 'durable' | 'cache';

export type Append = (bytes: Uint8Array) => Promise<void>;

/** A file appears in a folder whole or not at all. Each method that makes one gives its URI. */
export interface Folder {
  /** A URI is good until the app ends, so store the name and ask again. */
  find(name: string): Promise<string | null>;
  copyIn(name: string, uri: string): Promise<string>;
  /** Like `copyIn`, but the source is gone afterwards. */
  moveIn(name: string, uri: string): Promise<string>;
  /** Builds a file piece by piece, so that it never has to be in memory. */
  write(name: string, fill: (append: Append) => Promise<void>): Promise<string>;
  download(name: string, url: string, transfer?: Transfer): Promise<string>;
  /** Deleting a missing file succeeds. */
  delete(name: string): Promise<void>;
  /** Deletes all of its files. The folder can be used again. */
  erase(): Promise<void>;
}

/** The app's own files on this device. A URI is what images, players and the share sheet take. */
export interface DeviceFiles {
  folder(lifetime: Lifetime, name: string): Folder;
  size(uri: string): Promise<number>;
  /** Fewer bytes than asked for mean that the file has ended. */
  read(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Deletes a file by its URI: one of a folder's, or what a picker, recorder or capture left. */
  discard(uri: string): Promise<void>;
}

export async function readerOf(files: DeviceFiles, uri: string): Promise<FileReader> {
  return { size: await files.size(uri), read: (offset, length) => files.read(uri, offset, length) };
}
