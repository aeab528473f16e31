import { useState } from 'react';
import { ludoApi, MAX_INVITEES } from '@/domain/ludo/api';
import { MIN_PLAYERS } from '@/domain/ludo/invitation';
import type { Routes } from '@/types/routes';
import { useConnections } from '../people/useConnections';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useSession } from '../useSession';

export function useNewGame(preset: Routes['NewLudoGame'] = {}) {
  const { call, randomId } = useSession();
  const navigation = useAppNavigation();
  const connections = useConnections();
  const [gameId] = useState(randomId);
  const [mode, setMode] = useState(preset.mode ?? 'classic');
  const { inviteeIds: suggested = [] } = preset;
  const [chosenIds, setInviteeIds] = useState(suggested.length <= MAX_INVITEES ? suggested : []);

  // Whoever stops being a connection leaves the list, and could not be unticked.
  const inviteeIds = chosenIds.filter((chosen) => connections.some(({ uid }) => uid === chosen));

  const create = useAction(async () => {
    await call(ludoApi.create, { gameId, mode, inviteeIds });
    if (navigation.isFocused()) navigation.replace('LudoGame', { gameId });
  });

  const missing = Math.max(0, MIN_PLAYERS[mode] - 1 - inviteeIds.length);
  return { mode, setMode, inviteeIds, setInviteeIds, missing, create };
}
