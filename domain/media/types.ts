interface Frame {
  width: number;
  height: number;
  /** A BlurHash of the picture, drawn until the file has loaded. */
  placeholder: string | null;
}

export interface Photo extends Frame {
  kind: 'photo';
}

export interface Video extends Frame {
  kind: 'video';
  durationSec: number;
}

export interface Voice {
  kind: 'voice';
  durationSec: number;
  /** One hex digit of loudness for each bar. */
  waveform: string;
}

export type Visual = Photo | Video;

/** All that a screen needs to lay a file out before it has loaded. */
export type MediaInfo = Visual | Voice;

/** A `sealed` file is encrypted: only its owner's code can tell what it holds. */
export type FileKind = MediaInfo['kind'] | 'sealed';

/** A file that is only on this device: just picked, recorded or decrypted. */
export type Local<Info = MediaInfo> = Info & { uri: string };

/** A file that the media store holds, or will once it is uploaded. */
export type Stored<Info = MediaInfo> = Info & { mediaKey: string };

/** The least by which a stored file is found. */
export type MediaFile = Stored<{ kind: FileKind }>;

export type Showable<Info = MediaInfo> = Local<Info> | Stored<Info>;
