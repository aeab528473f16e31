import type { ComponentProps } from 'react';
import { TabHeaderFrame, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { PersonAvatar } from './PersonAvatar';

export function TabHeader(props: Omit<ComponentProps<typeof TabHeaderFrame>, 'leading'>) {
  const { uid } = useSession();
  const navigation = useAppNavigation();
  return (
    <TabHeaderFrame
      leading={
        <Touchable aria-label="Settings" onPress={() => navigation.navigate('Settings')}>
          <PersonAvatar uid={uid} size={44} />
        </Touchable>
      }
      {...props}
    />
  );
}
