import { Platform } from 'react-native';
import { startApp } from '@/app/startApp';

// Each side holds modules that cannot even load on the other.
const side = Platform.OS === 'web' ? import('./browser') : import('./phone');

const client = startApp(side.then(({ adapters }) => adapters));

if (Platform.OS === 'web') {
  // For the console, and for benchmarks that fill the database.
  Object.assign(globalThis, { morrow: client });

  // The browser's address would otherwise take the next member to the last one's screen.
  void client.then(({ sessions }) => {
    let wasSignedIn = false;
    sessions.subscribe(() => {
      if (wasSignedIn && sessions.get().kind === 'signedOut') history.replaceState(null, '', '/');
      wasSignedIn = sessions.get().kind === 'signedIn';
    });
  });
}
