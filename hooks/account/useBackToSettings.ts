import { useAppNavigation } from '../useAppNavigation';
import { useToast } from '../useOverlays';

/** Gives a function that ends a change to the account: it says `done`, and returns to Settings. */
export function useBackToSettings(done: string) {
  const navigation = useAppNavigation();
  const toast = useToast();
  return () => {
    toast(done, 'success');
    navigation.popTo('Settings');
  };
}
