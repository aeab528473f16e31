import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useState, type PropsWithChildren } from 'react';
import { SheetAction } from '@/components/ui';
import { isMuted, MUTED_ALWAYS, NOT_MUTED, type ChatSettings } from '@/domain/chat/conversation';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { useChat } from '@/hooks/chat/useChat';
import { useAttempt } from '@/hooks/useAttempt';
import { useServerTime } from '@/hooks/useServerTime';
import { useSession } from '@/hooks/useSession';
import { formatDayAndTime } from '@/utils/dates';

/** Mute, pin and archive, after any rows that are passed in. */
export function ChatSettingsMenu({
  conversationId,
  children,
}: PropsWithChildren<{ conversationId: string }>) {
  const session = useSession();
  const chat = useChat(conversationId);
  const now = useServerTime(MINUTE);
  const attempt = useAttempt();
  const [isMuting, setIsMuting] = useState(false);
  const changing = (change: Partial<ChatSettings>, done: string) => () =>
    attempt(session.chat.changeSettings(conversationId, change), done);

  if (!chat) return null;
  if (isMuting) {
    const ends = {
      'Mute for 8 hours': now + 8 * HOUR,
      'Mute for 1 week': now + 7 * DAY,
      'Mute always': MUTED_ALWAYS,
    };
    return Object.entries(ends).map(([label, mutedUntil]) => (
      <SheetAction
        key={label}
        icon={BellOff}
        label={label}
        onPress={changing({ mutedUntil }, 'Chat muted.')}
      />
    ));
  }

  return (
    <>
      {children}
      {isMuted(chat, now) ? (
        <SheetAction
          icon={Bell}
          label="Unmute"
          description={
            chat.mutedUntil < MUTED_ALWAYS
              ? `Mute ends: ${formatDayAndTime(chat.mutedUntil, now)}`
              : undefined
          }
          onPress={changing({ mutedUntil: NOT_MUTED }, 'Chat unmuted.')}
        />
      ) : (
        <SheetAction keepOpen icon={BellOff} label="Mute" onPress={() => setIsMuting(true)} />
      )}
      {chat.isPinned ? (
        <SheetAction
          icon={PinOff}
          label="Unpin"
          onPress={changing({ isPinned: false }, 'Chat unpinned.')}
        />
      ) : (
        <SheetAction
          icon={Pin}
          label="Pin"
          onPress={changing({ isPinned: true }, 'Chat pinned.')}
        />
      )}
      {chat.isArchived ? (
        <SheetAction
          icon={ArchiveRestore}
          label="Unarchive"
          onPress={changing({ isArchived: false }, 'Chat unarchived.')}
        />
      ) : (
        <SheetAction
          icon={Archive}
          label="Archive"
          onPress={changing({ isArchived: true }, 'Chat archived.')}
        />
      )}
    </>
  );
}
