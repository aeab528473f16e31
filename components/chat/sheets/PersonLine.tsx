import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Text, Touchable, useAfterSheet } from '@/components/ui';
import { useSenderName } from '@/hooks/chat/useSenderName';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** A member in a sheet's list, and the way to their profile. Children end the line. */
export function PersonLine({
  uid,
  note,
  children,
}: PropsWithChildren<{ uid: string; note?: string }>) {
  const navigation = useAppNavigation();
  const afterSheet = useAfterSheet();
  const name = useSenderName(uid);

  return (
    <View role="listitem" className="flex-row items-center gap-3">
      <Touchable
        className="min-h-14 flex-1 flex-row items-center gap-3 py-1.5"
        onPress={() => afterSheet(() => navigation.navigate('Profile', { uid }))}
      >
        <PersonAvatar uid={uid} size={40} />
        <View className="flex-1">
          <Text numberOfLines={1} className="text-left font-medium">
            {name}
          </Text>
          {note ? (
            <Text variant="caption" tone="muted">
              {note}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {children}
    </View>
  );
}
