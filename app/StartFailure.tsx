import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorState, ThemeProvider } from '@/components/ui';

/** Takes the splash's place when the phone's storage cannot be read, so no client could be made. */
export function StartFailure() {
  useEffect(() => void hide(), []);

  return (
    <ThemeProvider appearance="system">
      <ErrorState
        title="Morrow couldn't start"
        message="Check that this phone has storage free, then close the app and reopen it."
        className="flex-1 justify-center bg-page"
      />
    </ThemeProvider>
  );
}
