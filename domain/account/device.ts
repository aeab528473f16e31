export const MAX_DEVICE_NAME_LENGTH = 60;

/** `devices/{id}`. `Time` is the Timestamp of the SDK that reads it. */
export interface Device<Time> {
  uid: string;
  name: string;
  admittedAt: Time;
  lastSeenAt?: Time;
  /** Kept here, so that signing the device out removes it. */
  pushAddress?: string;
}

/** A lapsed device keeps its member's data until they sign in again. A signed-out one erases it. */
export type DeviceStanding = 'admitted' | 'lapsed' | 'signedOut';

export interface DeviceToken {
  /** A custom token that names the device. It can be replayed for an hour, so it is never kept. */
  token: string;
}

export interface Admission extends DeviceToken {
  kind: 'admitted';
  uid: string;
  deviceId: string;
  /** Lets the device strike itself off later, when it no longer holds a token. */
  deviceKey: string;
}
