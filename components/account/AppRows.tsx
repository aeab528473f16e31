import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { selectAppearance } from '@/features/preferences/slice';
import { useOperatorLinks } from '@/hooks/account/useOperatorLinks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveState } from '@/hooks/useLiveState';
import { LinkRow, RowGroup } from '../ui';
import { appearances } from './appearances';

export function AppRows() {
  const { navigate } = useAppNavigation();
  const appearance = useLiveState(selectAppearance);
  const open = useOperatorLinks();

  return (
    <>
      <RowGroup title="App">
        <LinkRow
          icon={Bell}
          label="Notifications"
          onPress={() => navigate('NotificationSettings')}
        />
        <LinkRow
          icon={SunMoon}
          label="Appearance"
          description={appearances.find(({ value }) => value === appearance)?.label}
          onPress={() => navigate('Appearance')}
        />
      </RowGroup>
      <RowGroup title="About">
        <LinkRow icon={LifeBuoy} label="Support" external onPress={() => open('support')} />
        <LinkRow icon={FileText} label="Terms of use" external onPress={() => open('terms')} />
        <LinkRow icon={Lock} label="Privacy policy" external onPress={() => open('privacy')} />
      </RowGroup>
    </>
  );
}
