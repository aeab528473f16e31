import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on for as long as the caller is mounted. */
export function useStayAwake(): void {
  // Letting go fails if Android has already ended the activity, and then there is nothing to undo.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
