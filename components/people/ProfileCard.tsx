import { View } from 'react-native';
import { OfflineBanner, Text } from '@/components/ui';
import { handleOf, type Person } from '@/domain/people/person';
import type { Relation } from '@/features/people/relation';
import { useRelation } from '@/hooks/people/useRelation';
import { PersonAvatar } from './PersonAvatar';
import { ProfileLinkButtons } from './ProfileLinkButtons';
import { RelationButtons } from './RelationButtons';
import { SafetyActions } from './SafetyActions';

const standings: Record<Relation['kind'], string> = {
  self: 'Anyone with your link can ask to connect.',
  none: 'Connect to chat, call and play.',
  sent: 'Your request is waiting for an answer.',
  incoming: 'Wants to connect with you.',
  waiting: "You can't send another request yet.",
  connected: "You're connected.",
  blocked: 'You blocked this person.',
};

interface Props {
  person: Person;
  onMessage: () => void;
  onReport: () => void;
}

export function ProfileCard({ person, onMessage, onReport }: Props) {
  const { uid, displayName, isDeleted } = person;
  const { kind } = useRelation(uid);

  return (
    <View className="gap-4">
      <View className="gap-0.5">
        <PersonAvatar uid={uid} size={96} className="mb-2.5 self-center" />
        <Text role="heading" variant="title" className="text-center">
          {displayName}
        </Text>
        {!isDeleted && (
          <Text variant="label" tone="accent" className="text-center">
            {handleOf(person)}
          </Text>
        )}
        <Text role="status" variant="note" tone="muted" className="pt-1 text-center">
          {isDeleted ? 'This account no longer exists.' : standings[kind]}
        </Text>
      </View>
      {kind === 'self' && <ProfileLinkButtons />}
      {kind !== 'self' && !isDeleted && (
        <>
          <OfflineBanner />
          <View className="flex-row gap-2">
            <RelationButtons uid={uid} className="flex-1" onMessage={onMessage} />
          </View>
          <SafetyActions person={person} onReport={onReport} />
        </>
      )}
    </View>
  );
}
