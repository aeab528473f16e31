import { string } from 'yup';

/** An id from outside. It holds no slash or dot, so it cannot reach another document's path. */
export const idSchema = string()
  .required()
  .matches(/^[A-Za-z0-9][\w-]{0,199}$/, "That link or id isn't valid.");

/** The id of whatever two members share, the same from either side. */
export function pairId(a: string, b: string): string {
  return a < b ? `${a}_${b}` : `${b}_${a}`;
}
