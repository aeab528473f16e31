import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';
import { cn, IconButton, Text, Touchable } from '@/components/ui';
import type { Showable, Voice } from '@/domain/media/types';
import { useVoiceNote } from '@/hooks/media/useVoiceNote';
import { formatDuration } from '@/utils/durations';
import { UploadRing } from './UploadRing';
import { SeekBar } from './voice/SeekBar';

interface Props {
  media: Showable<Voice>;
  /** It stands on the primary colour. */
  own?: boolean;
  onLongPress?: () => void;
  /** Given while the note waits to be uploaded. */
  onCancel?: () => void;
}

export function VoicePlayer({ media, own, onLongPress, onCancel }: Props) {
  const note = useVoiceNote(media);
  const tone = own ? 'onPrimary' : 'accent';
  const button = note.error
    ? { icon: RotateCw, label: 'Load voice note again', onPress: note.retry }
    : note.isPlaying
      ? { icon: Pause, filled: true, label: 'Pause voice note', onPress: note.pause }
      : { icon: Play, filled: true, label: 'Play voice note', onPress: note.play };
  const time = (
    <Text
      variant="micro"
      tone={tone}
      maxFontSizeMultiplier={1.2}
      className="min-w-11 text-center tabular-nums"
    >
      {formatDuration(note.rate || note.positionSec ? note.positionSec : media.durationSec)}
    </Text>
  );

  return (
    <View className="w-60 max-w-full flex-row items-center gap-1">
      {onCancel ? (
        <UploadRing media={media} tone={tone} onCancel={onCancel} />
      ) : (
        <IconButton {...button} tone={tone} busy={note.isLoading} onLongPress={onLongPress} />
      )}
      <SeekBar note={media} positionSec={note.positionSec} tone={tone} onSeek={note.seekTo} />
      {note.rate ? (
        <Touchable
          aria-label={`Speed ${note.rate}×`}
          className="h-11 items-center justify-center"
          onPress={note.nextRate}
        >
          <View
            className={cn('min-w-10 rounded-full px-1.5 py-0.5', own ? 'bg-scrim/25' : 'bg-card')}
          >
            <Text
              variant="micro"
              tone={tone}
              maxFontSizeMultiplier={1.2}
              className="text-center font-bold"
            >
              {`${note.rate}×`}
            </Text>
          </View>
          {time}
        </Touchable>
      ) : (
        time
      )}
    </View>
  );
}
