import { unreadable } from '../refusals';

/** An MP4 or MOV file is a tree of boxes. The three positions are offsets in the file. */
export interface Box {
  type: string;
  start: number;
  bodyStart: number;
  end: number;
}

export interface LoadedBox extends Box {
  body: DataView;
}

export interface FileReader {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

const SHORT_HEADER = 8;
const LONG_HEADER = 16;

/** Far above what a video of a few minutes has, and low enough for a phone to cope with. */
const MAX_TOP_BOXES = 25_000;
const MAX_LOADED_BYTES = 16_000_000;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const part = (view: DataView, from: number, to = view.byteLength) =>
  new DataView(view.buffer, view.byteOffset + from, to - from);

export const typeAt = (view: DataView, offset: number) =>
  String.fromCharCode(...[0, 1, 2, 3].map((index) => view.getUint8(offset + index)));

/** The box whose header `view` begins with, or null if no whole box lies before `limit`. */
function boxAt(view: DataView, start: number, limit: number): Box | null {
  if (view.byteLength < SHORT_HEADER) return null;
  const declared = view.getUint32(0);
  const header = declared === 1 ? LONG_HEADER : SHORT_HEADER;
  if (view.byteLength < header) return null;
  const size = declared === 1 ? Number(view.getBigUint64(8)) : declared || limit - start;
  if (size < header || start + size > limit) return null;
  return { type: typeAt(view, 4), start, bodyStart: start + header, end: start + size };
}

/** Reads only the headers. It stops where the file no longer holds a whole box. */
export async function topBoxes(file: FileReader): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let at = 0; at < file.size;) {
    const box = boxAt(viewOf(await file.read(at, LONG_HEADER)), at, file.size);
    if (!box) break;
    if (boxes.push(box) > MAX_TOP_BOXES) throw unreadable('video');
    at = box.end;
  }
  return boxes;
}

export async function load(file: FileReader, box: Box): Promise<LoadedBox> {
  const length = box.end - box.bodyStart;
  if (length > MAX_LOADED_BYTES) throw unreadable('video');
  return { ...box, body: viewOf(await file.read(box.bodyStart, length)) };
}

export function childrenOf({ body, bodyStart, end }: LoadedBox, type?: string): LoadedBox[] {
  const children: LoadedBox[] = [];
  for (let at = bodyStart; end - at >= SHORT_HEADER;) {
    const box = boxAt(part(body, at - bodyStart), at, end);
    if (!box) throw unreadable('video');
    children.push({ ...box, body: part(body, box.bodyStart - bodyStart, box.end - bodyStart) });
    at = box.end;
  }
  return type ? children.filter((child) => child.type === type) : children;
}

/** The box at the end of a path of types, which has to be there. */
export function descend(from: LoadedBox, ...path: string[]): LoadedBox {
  return path.reduce((parent, type) => {
    const [child] = childrenOf(parent, type);
    if (!child) throw unreadable('video');
    return child;
  }, from);
}
