import type { PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType, ReactNode } from 'react';
import type { Routes, TabRoutes } from '@/types/routes';

export const Stack = createNativeStackNavigator<Routes>();

export interface Tab {
  name: keyof TabRoutes;
  icon: LucideIcon;
  component: ComponentType;
  /** How many things wait in this tab. */
  useBadge(): number;
}

/** An area's part of the signed-in app. */
export interface AreaRoutes {
  /** A `Stack.Group` of the area's screens. */
  screens: ReactNode;
  tab?: Tab;
  /** The screens that a link opens, with patterns made by `linkTo`. */
  links?: PathConfigMap<Routes>;
}
