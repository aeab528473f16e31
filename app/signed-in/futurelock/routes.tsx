import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { linkTo } from '@/domain/links';
import { useReadyCount } from '@/hooks/futurelock/useLocks';
import { Stack, type AreaRoutes } from '../routing';
import { FutureLockComposerScreen } from './FutureLockComposerScreen';
import { FutureLockDetailScreen } from './FutureLockDetailScreen';
import { FutureLockScreen } from './FutureLockScreen';

export const futureLockRoutes: AreaRoutes = {
  tab: {
    name: 'FutureLock',
    icon: LockKeyhole,
    component: FutureLockScreen,
    useBadge: useReadyCount,
  },
  links: { FutureLockDetail: linkTo.futureLock(':lockId') },
  screens: (
    <Stack.Group>
      {/* There is one draft, so the stack holds one composer at most. */}
      <Stack.Screen
        name="FutureLockComposer"
        component={FutureLockComposerScreen}
        getId={() => 'draft'}
      />
      <Stack.Screen name="FutureLockDetail" component={FutureLockDetailScreen} />
    </Stack.Group>
  ),
};
