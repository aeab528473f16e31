import { useWindowDimensions, View } from 'react-native';
import { ProgressBar, Text } from '@/components/ui';
import { useAdapters } from '@/hooks/useClient';
import { CLIP_ASPECT, type ClipJob } from '@/services/ludo/clipEncoder';
import { StayAwake } from './StayAwake';

/** The encoder's view is sized to be wholly on screen, since that is where a phone films it. */
export function ClipMaker({ job, progress }: { job: ClipJob; progress: number }) {
  const { ClipEncoder } = useAdapters();
  const window = useWindowDimensions();
  const width = Math.floor(Math.min(0.9 * window.width, 0.5 * window.height * CLIP_ASPECT));

  return (
    <View className="flex-1 items-center justify-center gap-3 px-6">
      <StayAwake />
      <View aria-hidden style={{ width, aspectRatio: CLIP_ASPECT }}>
        <ClipEncoder job={job} />
      </View>
      <Text variant="heading" maxFontSizeMultiplier={1.5} className="text-center">
        Making your clip…
      </Text>
      <ProgressBar value={progress} label="Making your clip" className="w-56" />
      <Text variant="note" tone="muted" maxFontSizeMultiplier={1.5} className="text-center">
        Keep this screen open.
      </Text>
    </View>
  );
}
