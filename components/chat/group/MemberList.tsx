import { FlashList } from '@shopify/flash-list';
import { union } from 'es-toolkit/array/union';
import { useState, type ReactElement } from 'react';
import { PersonRow } from '@/components/people/PersonRow';
import { Tag } from '@/components/ui';
import type { Chat } from '@/domain/chat/conversation';
import { useSession } from '@/hooks/useSession';
import { MemberSheet } from './MemberSheet';

interface Props {
  group: Chat;
  isAdmin: boolean;
  header: ReactElement;
}

/** Oneself, then the admins, then the rest in the order of joining. */
export function MemberList({ group, isAdmin, header }: Props) {
  const session = useSession();
  const [pickedId, setPickedId] = useState<string>();

  return (
    <>
      <FlashList
        data={group.isMember ? union([session.uid, ...group.adminIds], group.memberIds) : []}
        keyExtractor={(uid) => uid}
        maintainVisibleContentPosition={{ disabled: true }}
        // The header holds a sheet with a field, whose button would otherwise need two taps.
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        renderItem={({ item: uid }) => (
          <PersonRow
            uid={uid}
            trailing={group.adminIds.includes(uid) && <Tag label="Admin" />}
            {...(uid === session.uid
              ? { title: 'You' }
              : isAdmin && { onPress: () => setPickedId(uid) })}
          />
        )}
      />
      <MemberSheet group={group} memberId={pickedId} onClose={() => setPickedId(undefined)} />
    </>
  );
}
