import PenLine from 'lucide-react-native/icons/pen-line';
import { LockList } from '@/components/futurelock/LockList';
import { TabHeader } from '@/components/people/TabHeader';
import { Screen } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function FutureLockScreen() {
  const navigation = useAppNavigation();
  const write = () => navigation.navigate('FutureLockComposer');
  return (
    <Screen edges={['top']}>
      <TabHeader title="FutureLock" action={{ label: 'Write', icon: PenLine, onPress: write }} />
      <LockList onWrite={write} />
    </Screen>
  );
}
