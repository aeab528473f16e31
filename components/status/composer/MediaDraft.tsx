import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { MediaImage } from '@/components/media/MediaImage';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { IconButton, Input } from '@/components/ui';
import type { Showable, Visual } from '@/domain/media/types';
import type { StatusComposer } from '@/hooks/status/useStatusComposer';

export function MediaDraft({
  file,
  composer,
}: {
  file: Showable<Visual>;
  composer: StatusComposer;
}) {
  const { text, setText, setFile, isPosting } = composer;
  return (
    <>
      <View className="flex-1 overflow-hidden rounded-sheet bg-media">
        {file.kind === 'photo' ? <MediaImage media={file} /> : <VideoPlayer media={file} paused />}
        <IconButton
          icon={X}
          label={`Remove ${file.kind}`}
          variant="overMedia"
          disabled={isPosting}
          className="absolute right-2 top-2"
          onPress={() => setFile(undefined)}
        />
      </View>
      <Input
        multiline
        aria-label="Caption"
        placeholder="Add a caption"
        value={text}
        readOnly={isPosting}
        className="max-h-28 rounded-control border border-line bg-card px-4 py-3 web:[field-sizing:content]"
        onChangeText={setText}
      />
    </>
  );
}
