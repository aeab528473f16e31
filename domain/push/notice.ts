import { object, string } from 'yup';

export const NOTICE_KINDS = ['message', 'call', 'connection', 'futurelock', 'ludo'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const NOTICE_KIND_NAMES: Record<NoticeKind, string> = {
  message: 'Messages',
  call: 'Calls',
  connection: 'Connection requests',
  futurelock: 'FutureLocks',
  ludo: 'Ludo',
};

export interface Notice {
  kind: NoticeKind;
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** The path that a tap opens, from `linkTo`. */
  link: string;
  /** Sounds like an incoming call. */
  rings?: boolean;
}

export type PushContent = { kind: 'show'; notice: Notice } | { kind: 'withdraw'; noticeId: string };

/** What the server sends to a device. It names its member, since a device can change hands. */
export type Push = PushContent & { to: string };

/** A kind is on unless it is set to false. */
export type NotificationSettings = Partial<Record<NoticeKind, boolean>>;

export const notificationSettingsPath = (uid: string) => `profiles/${uid}/private/notifications`;

export const registrationSchema = object({ address: string().required().max(1024) }).required();
