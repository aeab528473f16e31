import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import type { Routes } from '@/types/routes';

type StackState = StackNavigationState<Routes>;
type StackRouter<Action extends NavigationAction> = Router<StackState, Action>;

function chatOf({ name, params }: { name?: string; params?: object } = {}) {
  return name === 'Conversation' && params && 'conversationId' in params && params.conversationId;
}

/** Where the screen of a link or a notification goes, when the default would do harm. */
export function openingLinks<Action extends NavigationAction>(
  router: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = router.getStateForAction(state, action, options);
      if (action.type !== 'NAVIGATE' || !next) return next;
      const current = state.routes.at(-1);
      const opened = next.routes.at(-1);

      // Above the open chat and not in its place, which would lose a recording or an edit.
      if (chatOf(current) && chatOf(opened) && chatOf(current) !== chatOf(opened)) {
        return router.getStateForAction(state, { ...action, type: 'PUSH' }, options);
      }

      // In the profile sheet's place: above it, iOS would make the screen a modal too, and draw its
      // dialogs in the hidden sheet. A call has a window of its own.
      if (next.routes.at(-2)?.name === 'Profile' && opened?.name !== 'Call') {
        const routes = state.routes.filter(({ name }) => name !== 'Profile');
        return router.getStateForAction(
          { ...state, routes, index: routes.length - 1 },
          action,
          options,
        );
      }
      return next;
    },
  };
}
