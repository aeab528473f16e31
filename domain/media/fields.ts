import { number, string } from 'yup';

export const kindSchema = <Kind extends string>(kind: Kind) => string().oneOf([kind]).required();

const count = number().integer().positive().required();
const frame = {
  width: count,
  height: count,
  placeholder: string().max(64).nullable().default(null),
};

/** The fields of a `Photo` and of a `Video`, for the schema of any input that holds one. */
export const photoFields = { ...frame, kind: kindSchema('photo') };
export const videoFields = { ...frame, kind: kindSchema('video'), durationSec: count };
