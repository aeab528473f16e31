import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from './shareSheet';

export const phoneShareSheet: ShareSheet = {
  share: ({ uri, contentType, name }) =>
    shareAsync(uri, { mimeType: contentType, dialogTitle: name }),
};
