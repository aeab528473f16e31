import type { PutFile } from '../client';
import { blobAt } from './files';

/** `fetch` tells nothing of an upload's progress. */
export const putFile: PutFile = async ({ url, uri, headers, signal, onProgress }) => {
  const body = await blobAt(uri);
  signal?.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload was cut off.'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
};
