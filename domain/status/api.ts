import { lazy, object, string } from 'yup';
import { action, defineApi } from '../api';
import { idSchema } from '../ids';
import { kindSchema, photoFields, videoFields } from '../media/fields';
import { mediaKeySchema } from '../media/keys';
import { textSchema } from '../text';
import { DAY } from '../time';
import { MAX_STATUS_LENGTH, STATUS_COLORS } from './status';

export const statusTextSchema = textSchema(MAX_STATUS_LENGTH).default('');

const text = object({
  kind: kindSchema('text'),
  text: statusTextSchema.required('Write something first.'),
  bgColor: string().oneOf(STATUS_COLORS).required(),
});

const file = { text: statusTextSchema, mediaKey: mediaKeySchema.required() };
const photo = object({ ...file, ...photoFields });
const video = object({ ...file, ...videoFields });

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
