import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm, type Question } from './useOverlays';

export function discardQuestion(title: string): Question {
  return { title, confirmLabel: 'Discard', cancelLabel: 'Keep editing', danger: true };
}

/** Asks before a screen with unsaved work is left, by any button or gesture. */
export function useDiscardGuard(hasUnsavedWork: boolean, title: string) {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (await confirm(discardQuestion(title))) navigation.dispatch(data.action);
  });
}
