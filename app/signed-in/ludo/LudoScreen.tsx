import Plus from 'lucide-react-native/icons/plus';
import { Lobby } from '@/components/ludo/lobby/Lobby';
import { TabHeader } from '@/components/people/TabHeader';
import { OfflineState, Screen } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';

export function LudoScreen() {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return (
    <Screen edges={['top']}>
      <TabHeader
        title="Ludo"
        action={{
          label: 'New game',
          icon: Plus,
          disabled: !isOnline,
          onPress: () => navigation.navigate('NewLudoGame'),
        }}
      />
      {isOnline ? <Lobby /> : <OfflineState />}
    </Screen>
  );
}
