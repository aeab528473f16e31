import { lazy, number, object, string } from 'yup';
import { action, defineApi } from '../api';
import { idSchema } from '../ids';
import { mediaKeySchema } from '../media/keys';
import { textSchema } from '../text';
import { DAY } from '../time';
import { MAX_STATUS_LENGTH, STATUS_COLORS } from './status';

export const statusTextSchema = textSchema(MAX_STATUS_LENGTH).default('');

const kind = <Kind extends string>(name: Kind) => string().oneOf([name]).required();
const count = number().integer().positive().required();

const text = object({
  kind: kind('text'),
  text: statusTextSchema.required('Write something first.'),
  bgColor: string().oneOf(STATUS_COLORS).required(),
});

const visual = {
  text: statusTextSchema,
  mediaKey: mediaKeySchema.required(),
  width: count,
  height: count,
  placeholder: string().max(64).nullable().default(null),
};
const photo = object({ ...visual, kind: kind('photo') });
const video = object({ ...visual, kind: kind('video'), durationSec: count });

const content = lazy((value?: { kind?: unknown }) => {
  if (value?.kind === 'photo') return photo;
  return value?.kind === 'video' ? video : text;
});

export const statusApi = defineApi('status', {
  post: action('member', object({ id: idSchema, content }).required(), {
    count: 100,
    per: DAY,
  }).answers(),
  delete: action('member', object({ id: idSchema }).required()).answers(),
});
