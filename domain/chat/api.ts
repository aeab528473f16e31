import { object, string } from 'yup';
import { action, defineApi } from '../api';
import { idSchema } from '../ids';
import { mediaKeySchema } from '../media/keys';
import { HOUR } from '../time';
import type { RecipientState } from './receipts';
import { groupNameSchema, newMembersSchema } from './schemas';

const conversationId = string()
  .required()
  .matches(/^group-[0-9a-f]{32}$/, "That group isn't valid.");
const photoUrl = mediaKeySchema.nullable().defined();

/** Each change to a group is read by every member. */
const CHANGES = { count: 300, per: HOUR };

export const chatApi = defineApi('chat', {
  createGroup: action(
    'member',
    object({ conversationId, name: groupNameSchema, photoUrl, memberIds: newMembersSchema }),
    { count: 30, per: HOUR },
  ).answers(),
  renameGroup: action(
    'member',
    object({ conversationId, name: groupNameSchema }),
    CHANGES,
  ).answers(),
  setGroupPhoto: action('member', object({ conversationId, photoUrl }), CHANGES).answers(),
  addMembers: action(
    'member',
    object({ conversationId, memberIds: newMembersSchema }),
    CHANGES,
  ).answers(),
  removeMember: action('member', object({ conversationId, memberId: idSchema })).answers(),
  promoteMember: action('member', object({ conversationId, memberId: idSchema })).answers(),
  leaveGroup: action('member', object({ conversationId })).answers(),
  messageInfo: action('member', object({ conversationId: idSchema, messageId: idSchema })).answers<
    RecipientState[]
  >(),
});
