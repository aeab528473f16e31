import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import type { Routes } from '@/types/routes';

type StackRouter<Action extends NavigationAction> = Router<StackNavigationState<Routes>, Action>;

/**
 * A screen that a link opens takes the profile sheet's place. Above it, iOS would make that screen a
 * modal too, and its dialogs would be drawn in the hidden sheet. A call has a window of its own.
 */
export function closingProfileSheet<Action extends NavigationAction>(
  router: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = router.getStateForAction(state, action, options);
      const [covered, top] = next?.routes.slice(-2) ?? [];
      if (action.type !== 'NAVIGATE' || covered?.name !== 'Profile' || top?.name === 'Call')
        return next;

      const routes = state.routes.filter(({ key }) => key !== covered.key);
      return router.getStateForAction(
        { ...state, routes, index: routes.length - 1 },
        action,
        options,
      );
    },
  };
}
