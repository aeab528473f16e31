import { lazy, object, string } from 'yup';
import { action, defineApi } from '../api';
import { idSchema } from '../ids';
import { photoFields, videoFields } from '../media/fields';
import { mediaKeySchema } from '../media/keys';
import { MAX_VIDEO_SEC } from '../media/limits';
import { textSchema } from '../text';
import { DAY } from '../time';
import { MAX_LOCK_TEXT_LENGTH, type LockContent } from './lock';

const photo = object(photoFields);
const video = object({ ...videoFields, durationSec: videoFields.durationSec.max(MAX_VIDEO_SEC) });

const hex256 = string()
  .required()
  .matches(/^[0-9a-f]{64}$/, "That file isn't valid.");

const attachment = object({
  mediaKey: mediaKeySchema.required(),
  fileKey: hex256,
  digest: hex256,
  visual: lazy((value?: { kind?: unknown }) => (value?.kind === 'video' ? video : photo)),
});

/** What the composer holds. */
export const letterSchema = object({
  recipientId: idSchema,
  text: textSchema(MAX_LOCK_TEXT_LENGTH)
    .default('')
    .when('attachment', {
      is: null,
      then: (text) => text.required('Write something, or add a photo or video.'),
    }),
  attachment: attachment.nullable().default(null),
  day: string().required('Choose the day on which it opens.'),
}).required();

const sealing = letterSchema.shape({
  id: idSchema,
  revision: idSchema,
  zone: string().required().max(64),
});
const oneLock = object({ id: idSchema }).required();

export const futureLockApi = defineApi('futurelock', {
  seal: action('member', sealing, { count: 100, per: DAY }).answers(),
  open: action('member', oneLock).answers<LockContent>(),
  delete: action('member', oneLock).answers(),
});
