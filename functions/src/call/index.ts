import { callApi } from '@/domain/call/api';
import type { Area } from '../core/area';
import { serve } from '../core/serve';
import { checkCall, checkOverdueCalls } from './deadlines';
import { endBlockedCall, eraseCalls } from './ending';
import { place } from './place';
import { respond } from './respond';

export const call: Area = {
  functions: (server) => ({
    call: serve(server, callApi, {
      place,
      answer: (context, input) => respond(context, 'answer', input),
      leave: (context, input) => respond(context, 'leave', input),
    }),
  }),
  onTimer: checkCall,
  sweep: checkOverdueCalls,
  onBlockChange: endBlockedCall,
  eraseMember: eraseCalls,
};
