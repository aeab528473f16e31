import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from './useOverlays';

/** Asks before a screen with unsaved work is left, by any button or gesture. */
export function useDiscardGuard(hasUnsavedWork: boolean, title: string) {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const question = { title, confirmLabel: 'Discard', cancelLabel: 'Keep editing', danger: true };
    if (await confirm(question)) navigation.dispatch(data.action);
  });
}
