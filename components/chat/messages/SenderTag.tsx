import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Text, Touchable } from '@/components/ui';
import { usePerson } from '@/hooks/people/usePerson';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function SenderTag({ uid }: { uid: string }) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      hitSlop={{ top: 16 }}
      className="-ml-9 max-w-full flex-row items-center gap-2"
      onPress={() => navigation.navigate('Profile', { uid })}
    >
      <PersonAvatar uid={uid} size={28} />
      <Text variant="caption" tone="muted" numberOfLines={1} className="shrink font-semibold">
        {usePerson(uid).displayName}
      </Text>
    </Touchable>
  );
}
