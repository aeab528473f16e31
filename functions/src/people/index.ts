import { peopleApi } from '@/domain/people/api';
import type { Area } from '../core/area';
import { serve } from '../core/serve';
import { registerAddress } from '../push/addresses';
import { block, finishBlockChanges, unblock } from './blocks';
import { eraseRelations } from './erasure';
import { fileReport } from './reports';
import { takeStep } from './requests';
import { searchPeople } from './search';

export const people: Area = {
  functions: (server) => ({
    people: serve(server, peopleApi, {
      search: (context, { text }) => searchPeople(context, text),
      request: (context, { uid }) => takeStep(context, 'request', uid),
      accept: (context, { uid }) => takeStep(context, 'accept', uid),
      decline: (context, { uid }) => takeStep(context, 'decline', uid),
      cancel: (context, { uid }) => takeStep(context, 'cancel', uid),
      remove: (context, { uid }) => takeStep(context, 'end', uid),
      block: (context, { uid }) => block(context, uid),
      unblock: (context, { uid }) => unblock(context, uid),
      report: fileReport,
      registerForPush: registerAddress,
    }),
  }),
  sweep: finishBlockChanges,
  eraseMember: eraseRelations,
};
