import type { LucideIcon } from 'lucide-react-native';
import Dices from 'lucide-react-native/icons/dices';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {
  InlineError,
  OfflineBanner,
  OfflineState,
  RowGroup,
  Spinner,
  SwitchRow,
} from '@/components/ui';
import { NOTICE_KIND_NAMES, NOTICE_KINDS, type NoticeKind } from '@/domain/push/notice';
import { describeError } from '@/domain/refusal';
import { useNotificationSettings } from '@/hooks/push/useNotificationSettings';
import { useIsOnline } from '@/hooks/useIsOnline';

const looks: Record<NoticeKind, { icon: LucideIcon; description: string }> = {
  message: { icon: MessageCircle, description: "In chats and groups that aren't muted" },
  call: { icon: Phone, description: 'Incoming and missed' },
  connection: { icon: UserRoundPlus, description: 'New and accepted' },
  futurelock: { icon: LockKeyhole, description: 'When one opens for you' },
  ludo: { icon: Dices, description: 'Invites and games' },
};

export function NoticeKindSwitches() {
  const isOnline = useIsOnline();
  const { settings, change, error } = useNotificationSettings();
  if (!settings) return isOnline ? <Spinner className="py-14" /> : <OfflineState />;

  return (
    <>
      <OfflineBanner />
      <RowGroup title="Notify me about" footer="These choices hold on all your devices.">
        {NOTICE_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            label={NOTICE_KIND_NAMES[kind]}
            value={settings[kind] ?? true}
            disabled={!isOnline}
            onValueChange={(isOn) => change({ [kind]: isOn })}
            {...looks[kind]}
          />
        ))}
      </RowGroup>
      <InlineError message={error && describeError(error)} />
    </>
  );
}
