import { ludoApi } from '@/domain/ludo/api';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useConfirm, type Question } from '../useOverlays';
import { useSession } from '../useSession';

/** Leaves a game and its screen, after the question if one is given. */
export function useLeaveGame(gameId: string) {
  const { call } = useSession();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { run, isPending } = useAction(async () => {
    await call(ludoApi.leave, { gameId });
    if (navigation.isFocused()) navigation.goBack();
  });

  async function leave(question?: Question) {
    if (!question || (await confirm({ ...question, danger: true }))) run();
  }

  return { leave, isLeaving: isPending };
}
