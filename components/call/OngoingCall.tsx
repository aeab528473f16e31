import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import { Banner, IconButton } from '@/components/ui';
import { isOver } from '@/domain/call/phase';
import type { CurrentCall } from '@/features/call/slice';
import { useCalls } from '@/hooks/call/useCalls';
import { PermissionBanner } from '../media/PermissionBanner';
import { CallControls } from './CallControls';
import { CallHeading } from './CallHeading';
import { CallStage } from './CallStage';

export function OngoingCall({ call, onMinimise }: { call: CurrentCall; onMinimise: () => void }) {
  const { transport } = useCalls();
  const { phase, controls, peer, problem } = call;
  const showsPeer = !isOver(phase) && peer?.isCameraOn;
  const showsSelf = !isOver(phase) && controls.isCameraOn;

  return (
    <CallStage
      picture={
        showsPeer && (
          <View accessible role="img" aria-label="Their video" className="flex-1">
            <transport.Video side="peer" />
          </View>
        )
      }
      footer={
        <>
          {problem ? (
            <Banner tone="danger" message={problem} />
          ) : (
            <PermissionBanner kind="camera" />
          )}
          <CallControls phase={phase} controls={controls} />
        </>
      }
    >
      <View className="flex-row items-start gap-3 pr-24">
        <IconButton
          icon={ChevronDown}
          label="Minimise call"
          variant="overMedia"
          onPress={onMinimise}
        />
        {showsPeer && <CallHeading call={call} compact />}
      </View>
      <View className="grow justify-center">{!showsPeer && <CallHeading call={call} />}</View>
      {showsSelf && (
        <View
          accessible
          role="img"
          aria-label="Your video"
          className="absolute right-2.5 top-3 h-[132px] w-[92px] overflow-hidden rounded-card border border-on-media/25 bg-call-control"
        >
          <transport.Video side="self" mirrored={controls.facing === 'front'} inset />
        </View>
      )}
    </CallStage>
  );
}
