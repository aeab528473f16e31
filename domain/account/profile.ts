import { object, string, type InferType } from 'yup';
import { textSchema } from '../text';
import { ifText } from './ifText';

export const MAX_DISPLAY_NAME_LENGTH = 40;

/** `profiles/{uid}`. `Time` is the Timestamp of the SDK that reads it. */
export type Profile<Time = unknown> = LivingProfile<Time> | { deletedAt: Time };

export interface LivingProfile<Time = unknown> extends Names {
  /** A media key. */
  avatarUrl: string | null;
  createdAt: Time;
  deletedAt: null;
}

/** `profiles/{uid}/private/account`. */
export interface PrivateAccount {
  contact: string;
  twoStepEnabled: boolean;
}

/** A name is set inside other people's sentences, where these would reverse what follows it. */
const DIRECTION_OVERRIDES = /[\u202A-\u202E\u2066-\u2069]/g;

const displayNameSchema = textSchema(MAX_DISPLAY_NAME_LENGTH)
  .transform(
    ifText((name) =>
      name
        .replace(DIRECTION_OVERRIDES, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    ),
  )
  .required('Enter your name.');

const usernameSchema = string()
  .transform(ifText((name) => name.normalize('NFKC').trim().replace(/^@/, '').toLowerCase()))
  .required('Choose a username.')
  .matches(/^[a-z\d_.]{3,20}$/, {
    message: 'Use 3 to 20 letters (a–z), digits, dots or underscores.',
    excludeEmptyString: true,
  });

export const namesSchema = object({ displayName: displayNameSchema, username: usernameSchema });

export type Names = InferType<typeof namesSchema>;
