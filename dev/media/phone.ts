import { File } from 'expo-file-system';
import { standInMediaStore, type PutFile } from './client';

const putFile: PutFile = ({ url, uri, headers, signal, onProgress }) =>
  new File(uri).upload(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });

export const phoneMediaStore = (host: string) => standInMediaStore(host, putFile);
