import { View } from 'react-native';
import { GroupHeading } from '@/components/chat/group/GroupHeading';
import { GroupLinks } from '@/components/chat/group/GroupLinks';
import { MemberList } from '@/components/chat/group/MemberList';
import { MissingChat } from '@/components/chat/MissingChat';
import { OfflineBanner, Screen, ScreenHeader, SectionTitle } from '@/components/ui';
import { useChat } from '@/hooks/chat/useChat';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/routes';

export function GroupInfoScreen({ route }: ScreenProps<'GroupInfo'>) {
  const { uid } = useSession();
  const group = useChat(route.params.conversationId);
  if (!group) return <MissingChat isLoading={group === undefined} />;

  const isAdmin = group.isMember && group.adminIds.includes(uid);
  return (
    <Screen>
      <ScreenHeader title="Group info" />
      <MemberList
        group={group}
        isAdmin={isAdmin}
        header={
          <View className="gap-4 px-4 pt-4">
            <OfflineBanner />
            <GroupHeading group={group} isAdmin={isAdmin} />
            <GroupLinks group={group} isAdmin={isAdmin} />
            {group.isMember && <SectionTitle title="Members" className="px-1 pt-1" />}
          </View>
        }
      />
    </Screen>
  );
}
