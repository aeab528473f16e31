import Phone from 'lucide-react-native/icons/phone';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import { IconDisc, Text, Touchable } from '@/components/ui';
import type { CallLine as Line } from '@/domain/chat/content';
import { usePlaceCall } from '@/hooks/call/usePlaceCall';
import { formatTime } from '@/utils/dates';
import { formatDuration } from '@/utils/durations';

const OUTCOME_NAMES = { missed: 'No answer', declined: 'Declined', failed: 'Failed' };

function describeLine({ callKind, outcome, durationSec }: Line, isIncoming: boolean) {
  if (isIncoming && outcome === 'missed') {
    return { title: `Missed ${callKind} call`, detail: 'Tap to call back', isMissed: true };
  }
  return {
    title: `${isIncoming ? 'Incoming' : 'Outgoing'} ${callKind} call`,
    detail: outcome === 'completed' ? formatDuration(durationSec) : OUTCOME_NAMES[outcome],
    isMissed: false,
  };
}

interface Props {
  line: Line;
  callerId: string;
  peerId: string;
  sentAt: number;
  onLongPress?: () => void;
}

export function CallLine({ line, callerId, peerId, sentAt, onLongPress }: Props) {
  const { place } = usePlaceCall();
  const { title, detail, isMissed } = describeLine(line, callerId === peerId);
  const phone = isMissed ? PhoneMissed : Phone;

  return (
    <View className="items-center px-4 py-1.5">
      <Touchable
        accessibilityHint="Calls back"
        className="max-w-full flex-row items-center gap-3 rounded-control border border-line bg-card py-2 pl-2.5 pr-4"
        onPress={() => place(peerId, line.callKind)}
        onLongPress={onLongPress}
      >
        <IconDisc
          icon={line.callKind === 'video' ? Video : phone}
          tone={isMissed ? 'danger' : 'accent'}
          size={36}
        />
        <View className="shrink">
          <Text variant="label" tone={isMissed ? 'danger' : 'ink'}>
            {title}
          </Text>
          <Text variant="micro" tone="muted">
            {detail} · {formatTime(sentAt)}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}
