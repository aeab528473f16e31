import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import { selectStories } from '@/features/status/slice';
import { useLiveState } from '@/hooks/useLiveState';
import { Stack, type AreaRoutes } from '../routing';
import { StatusComposerScreen } from './StatusComposerScreen';
import { StatusScreen } from './StatusScreen';
import { StatusViewerScreen } from './StatusViewerScreen';

const useUnviewedCount = () => useLiveState((state) => selectStories(state).unviewed.length);

export const statusRoutes: AreaRoutes = {
  tab: {
    name: 'Status',
    icon: CircleDotDashed,
    component: StatusScreen,
    useBadge: useUnviewedCount,
  },
  screens: (
    <Stack.Group>
      <Stack.Screen name="StatusComposer" component={StatusComposerScreen} />
      <Stack.Screen
        name="StatusViewer"
        component={StatusViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
    </Stack.Group>
  ),
};
