export interface TextStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface AccountAdapters {
  /** How this device shows in the member's list of devices. */
  deviceName: string;
  /** The system's keychain. */
  secrets: TextStore;
}
