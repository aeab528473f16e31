import { modelName, osName } from 'expo-device';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { AccountAdapters } from './adapters';

export const phoneAccountAdapters: AccountAdapters = {
  deviceName: modelName || osName || 'Phone',
  secrets: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
};
