import { PersonAvatar } from '@/components/people/PersonAvatar';
import { ScreenHeader, Text, Touchable } from '@/components/ui';
import type { Lock } from '@/domain/futurelock/lock';
import { useCorrespondent } from '@/hooks/futurelock/useCorrespondent';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function LockHeader({ lock }: { lock: Lock }) {
  const navigation = useAppNavigation();
  const { uid, line } = useCorrespondent(lock);
  return (
    <ScreenHeader>
      <Touchable
        aria-label={`${line}. Profile`}
        className="min-h-11 flex-row items-center gap-3"
        onPress={() => navigation.navigate('Profile', { uid })}
      >
        <PersonAvatar uid={uid} size={36} />
        <Text
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          className="flex-1 text-left"
        >
          {line}
        </Text>
      </Touchable>
    </ScreenHeader>
  );
}
