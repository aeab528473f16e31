import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountRoutes } from './account';
import type { CallRoutes } from './call';
import type { ChatRoutes } from './chat';
import type { FutureLockRoutes } from './futurelock';
import type { LudoRoutes } from './ludo';
import type { MediaRoutes } from './media';
import type { PeopleRoutes } from './people';
import type { StatusRoutes } from './status';

export type TabRoutes = Record<'Chats' | 'Status' | 'Discover' | 'FutureLock' | 'Ludo', undefined>;

/** Every signed-in screen, with its parameters. */
export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  PeopleRoutes &
  ChatRoutes &
  MediaRoutes &
  CallRoutes &
  StatusRoutes &
  FutureLockRoutes &
  LudoRoutes;

export type Navigation = NativeStackNavigationProp<Routes>;
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
