import { ludoApi } from '@/domain/ludo/api';
import type { Area } from '../core/area';
import { serve } from '../core/serve';
import { enforceDeadline, sweepOverdue } from './deadlines';
import { choosePartner, drop, invite, join, start } from './invites';
import { leave, leaveAllGames, withdrawInvites } from './leaving';
import { createGame, offerRematch } from './newGames';
import { move, roll } from './turns';

export const ludo: Area = {
  functions: (server) => ({
    ludo: serve(server, ludoApi, {
      create: createGame,
      rematch: offerRematch,
      invite,
      drop,
      choosePartner,
      join,
      start,
      leave: (context, { gameId }) => leave(context, gameId, context.uid),
      roll,
      move,
    }),
  }),
  onTimer: enforceDeadline,
  sweep: sweepOverdue,
  onBlockChange: withdrawInvites,
  eraseMember: leaveAllGames,
};
