import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import type { PutFile } from '../client';

export const putFile: PutFile = async ({ url, uri, headers, signal, onProgress }) => {
  const { size } = await stat(fileURLToPath(uri));
  const file = createReadStream(fileURLToPath(uri));
  const put = request(url, {
    method: 'PUT',
    headers: { ...headers, 'content-length': size },
    signal,
  });
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      put.on('response', resolve).on('error', reject);
      file.on('error', reject).pipe(put);
      file.on('data', () => onProgress?.(file.bytesRead / size));
    });
    return { status: response.statusCode ?? 500, body: await text(response) };
  } finally {
    // A refusal can come before the whole file has gone.
    file.destroy();
    put.destroy();
  }
};
