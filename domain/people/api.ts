import { object } from 'yup';
import { action, defineApi } from '../api';
import { idSchema } from '../ids';
import { registrationSchema } from '../push/notice';
import { textSchema } from '../text';
import { DAY, HOUR, MINUTE } from '../time';
import type { Person } from './person';
import { complaintSchema } from './report';
import { MAX_SEARCH_LENGTH } from './search';

const member = object({ uid: idSchema }).required();
const search = object({ text: textSchema(MAX_SEARCH_LENGTH).defined() }).required();
const report = member.concat(complaintSchema).shape({
  reportId: idSchema,
  message: object({ conversationId: idSchema, messageId: idSchema }).default(undefined).optional(),
});

export const peopleApi = defineApi('people', {
  search: action('member', search, { count: 300, per: 10 * MINUTE }).answers<Person[]>(),
  request: action('member', member, { count: 100, per: DAY }).answers(),
  accept: action('member', member).answers(),
  decline: action('member', member).answers(),
  cancel: action('member', member).answers(),
  remove: action('member', member).answers(),
  block: action('member', member, { count: 200, per: HOUR }).answers(),
  unblock: action('member', member).answers(),
  report: action('member', report, { count: 20, per: HOUR }).answers(),
  registerForPush: action('member', registrationSchema).answers(),
});
