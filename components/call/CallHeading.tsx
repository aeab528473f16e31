import type { LucideIcon } from 'lucide-react-native';
import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { View } from 'react-native';
import { cn, Icon, Text } from '@/components/ui';
import type { CurrentCall } from '@/features/call/slice';
import { usePerson } from '@/hooks/people/usePerson';
import { PersonAvatar } from '../people/PersonAvatar';
import { CallStatus } from './CallStatus';

function PeerNote({ icon, label }: { icon: LucideIcon; label: string }) {
  return (
    <View
      role="status"
      className="flex-row items-center gap-1.5 rounded-full bg-call-control px-3 py-1.5"
    >
      <Icon icon={icon} tone="onMedia" size={14} />
      <Text variant="caption" tone="onMedia">
        {label}
      </Text>
    </View>
  );
}

/** Who is at the other end, and how things stand. `compact` keeps it clear of their picture. */
export function CallHeading({ call, compact }: { call: CurrentCall; compact?: boolean }) {
  const { displayName } = usePerson(call.peerId);
  const peer = call.phase === 'connected' ? call.peer : null;

  return (
    <View className={compact ? 'flex-1' : 'items-center gap-1.5'}>
      {!compact && <PersonAvatar uid={call.peerId} size={112} className="mb-3" />}
      <Text
        role="heading"
        variant={compact ? 'heading' : 'title'}
        tone="onMedia"
        numberOfLines={2}
        className={compact ? 'text-left' : 'max-w-full text-center'}
      >
        {displayName}
      </Text>
      <CallStatus call={call} tone="onMedia" className={cn(!compact && 'text-center')} />
      <View
        className={cn(
          'flex-row flex-wrap gap-2 pt-2',
          !compact && 'min-h-10 items-start justify-center',
        )}
      >
        {peer?.isMuted && <PeerNote icon={MicOff} label="Muted" />}
        {call.kind === 'video' && peer?.isCameraOn === false && (
          <PeerNote icon={VideoOff} label="Camera off" />
        )}
      </View>
    </View>
  );
}
