import type { Mode } from '@/domain/ludo/play';

export type LudoRoutes = {
  NewLudoGame: { inviteeIds?: string[]; mode?: Mode } | undefined;
  LudoGame: { gameId: string };
  LudoDice: { gameId: string };
};
