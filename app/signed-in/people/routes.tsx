import Compass from 'lucide-react-native/icons/compass';
import { linkTo } from '@/domain/links';
import { useIncomingCount } from '@/hooks/people/useRelation';
import { NotificationSettingsScreen } from '../push/NotificationSettingsScreen';
import { Stack, type AreaRoutes } from '../routing';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { DiscoverScreen } from './DiscoverScreen';
import { ProfileScreen } from './ProfileScreen';
import { ReportScreen } from './ReportScreen';

export const peopleRoutes: AreaRoutes = {
  tab: { name: 'Discover', icon: Compass, component: DiscoverScreen, useBadge: useIncomingCount },
  links: { Profile: linkTo.profile(':uid') },
  screens: (
    <Stack.Group>
      <Stack.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ presentation: 'transparentModal', animation: 'fade' }}
      />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    </Stack.Group>
  ),
};
