import { array, boolean, object, string } from 'yup';
import { idSchema } from '../ids';
import { textLength, textSchema } from '../text';
import {
  MAX_GROUP_NAME_LENGTH,
  MAX_GROUP_SIZE,
  MAX_MESSAGE_LENGTH,
  MAX_OPTION_LENGTH,
  MAX_POLL_OPTIONS,
  MAX_QUESTION_LENGTH,
} from './limits';

export const GROUP_IS_FULL = `A group holds at most ${MAX_GROUP_SIZE} members.`;

export const captionSchema = textSchema(MAX_MESSAGE_LENGTH).default('');

export const messageTextSchema = textSchema(MAX_MESSAGE_LENGTH).required('Write a message.');

export const groupNameSchema = textSchema(MAX_GROUP_NAME_LENGTH).required('Name the group.');

export const newMembersSchema = array(idSchema)
  .required()
  .min(1, 'Pick at least one person.')
  .max(MAX_GROUP_SIZE - 1, GROUP_IS_FULL);

export const emojiSchema = string()
  .nullable()
  .defined()
  .test('single', 'Pick one emoji.', (emoji) => emoji === null || textLength(emoji) === 1);

export const pollSchema = object({
  text: textSchema(MAX_QUESTION_LENGTH).required('Ask a question.'),
  options: array(textSchema(MAX_OPTION_LENGTH).required('Fill this option in, or remove it.'))
    .required()
    .min(2, 'Give at least 2 options.')
    .max(MAX_POLL_OPTIONS, `Give at most ${MAX_POLL_OPTIONS} options.`)
    .test('distinct', 'Make each option different.', (all) => new Set(all).size === all.length),
  allowsSeveral: boolean().required(),
});
