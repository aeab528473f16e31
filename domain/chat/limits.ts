import { HOUR, MINUTE } from '../time';

// The security rules repeat those of these that guard a member's own writes.
export const MAX_MESSAGE_LENGTH = 5000;
export const MAX_GROUP_NAME_LENGTH = 50;
export const MAX_GROUP_SIZE = 256;
export const MAX_QUESTION_LENGTH = 200;
export const MAX_OPTION_LENGTH = 100;
export const MAX_POLL_OPTIONS = 12;
export const MAX_FILES_AT_ONCE = 10;
export const MAX_FORWARD_CHATS = 10;

export const EDIT_WINDOW = 15 * MINUTE;
export const DELETE_WINDOW = HOUR;
