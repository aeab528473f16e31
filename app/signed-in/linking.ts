import type { LinkingOptions } from '@react-navigation/native';
import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { linkTo } from '@/domain/links';
import type { Routes } from '@/types/routes';
import { areas } from './areas';

export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('')],
  // The latest link, not the launch's: one that came in while signed out opens after the sign-in.
  getInitialURL() {
    const url = getLinkingURL();
    clearInitialURL();
    return url;
  },
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Chats: '',
          Status: 'status',
          Discover: linkTo.discover(),
          FutureLock: 'futurelock',
          Ludo: 'ludo',
        },
      },
      ...Object.fromEntries(areas.flatMap(({ links = {} }) => Object.entries(links))),
    },
  },
};
