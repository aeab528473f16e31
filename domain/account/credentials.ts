import { parseDigits } from 'libphonenumber-js/min';
import { object, string, type InferType } from 'yup';
import { textLength } from '../text';
import { MINUTE } from '../time';
import { contactSchema } from './contact';
import { ifText } from './ifText';
import { namesSchema } from './profile';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME = 10 * MINUTE;

export const PASSWORD_RULE = 'Use at least 8 characters, with a letter and a digit.';
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 1000;

export const DELETE_WORD = 'DELETE';

export const currentPasswordSchema = string().required('Enter your password.');

export const newPasswordSchema = string()
  .required(PASSWORD_RULE)
  .max(MAX_PASSWORD_LENGTH, 'That password is too long.')
  .matches(/\p{L}/u, PASSWORD_RULE)
  .matches(/\p{Nd}/u, PASSWORD_RULE)
  .test('length', PASSWORD_RULE, (password = '') => textLength(password) >= MIN_PASSWORD_LENGTH);

/** The code in what was typed or pasted: spaced, in another script's digits, or a whole message. */
export function readCode(text: string): string {
  return parseDigits(text).slice(0, CODE_LENGTH);
}

const CODE_RULE = `Enter the ${CODE_LENGTH} digits of the code.`;

export const codeSchema = string()
  .transform(ifText(parseDigits))
  .required(CODE_RULE)
  .length(CODE_LENGTH, CODE_RULE);

const DELETE_RULE = `Type ${DELETE_WORD} in capital letters.`;

export const deleteWordSchema = string()
  .trim()
  .required(DELETE_RULE)
  .test('word', DELETE_RULE, (word) => word === DELETE_WORD);

export const signInSchema = (region?: string) =>
  object({ contact: contactSchema(region), password: currentPasswordSchema });

export const signUpSchema = (region?: string) =>
  namesSchema.shape({ contact: contactSchema(region), password: newPasswordSchema });

export type Credentials = InferType<ReturnType<typeof signInSchema>>;
export type SignUp = InferType<ReturnType<typeof signUpSchema>>;
