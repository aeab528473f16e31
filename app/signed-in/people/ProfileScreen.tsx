import { ProfileCard } from '@/components/people/ProfileCard';
import { ErrorState, SheetFrame, Spinner } from '@/components/ui';
import { pairId } from '@/domain/ids';
import { describeError } from '@/domain/refusal';
import { useProfile } from '@/hooks/people/useProfile';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/routes';

export function ProfileScreen({ navigation, route }: ScreenProps<'Profile'>) {
  const { uid } = route.params;
  const { uid: self } = useSession();
  const { person, error, retry } = useProfile(uid);

  // Not `replace`, which would open the chat twice if the sheet lies over it.
  function openChat() {
    navigation.goBack();
    navigation.navigate('Conversation', { conversationId: pairId(self, uid) });
  }

  return (
    <SheetFrame title="Profile" hideTitle onClose={() => navigation.goBack()}>
      {person && (
        <ProfileCard
          person={person}
          onMessage={openChat}
          onReport={() => navigation.replace('Report', { uid })}
        />
      )}
      {!person && error && <ErrorState message={describeError(error)} onRetry={retry} />}
      {!person && !error && <Spinner className="py-32" />}
    </SheetFrame>
  );
}
