import { linkTo } from '@/domain/links';
import { Stack, type AreaRoutes } from '../routing';
import { CallScreen } from './CallScreen';

export const callRoutes: AreaRoutes = {
  links: { Call: linkTo.call() },
  screens: <Stack.Screen name="Call" component={CallScreen} options={{ animation: 'none' }} />,
};
