import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Text } from '@/components/ui';
import { useSenderName } from '@/hooks/chat/useSenderName';

/** A member in a sheet's list. Children end the line. */
export function PersonLine({
  uid,
  note,
  children,
}: PropsWithChildren<{ uid: string; note?: string }>) {
  return (
    <View role="listitem" className="min-h-14 flex-row items-center gap-3 py-1.5">
      <PersonAvatar uid={uid} size={40} />
      <View className="flex-1">
        <Text numberOfLines={1} className="text-left font-medium">
          {useSenderName(uid)}
        </Text>
        {note ? (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
