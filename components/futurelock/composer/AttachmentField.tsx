import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { MediaSourceActions } from '@/components/media/MediaSourceActions';
import { Button, IconButton, Sheet } from '@/components/ui';
import type { Composer } from '@/hooks/futurelock/useComposer';
import { AttachmentTile } from '../AttachmentTile';

const ADD = 'Add a photo or video';

export function AttachmentField({ composer }: { composer: Composer }) {
  const { attachment } = composer.letter;
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      {attachment ? (
        <View className="flex-row items-start gap-1">
          <View className="shrink">
            <AttachmentTile attachment={attachment} width={160} />
          </View>
          <IconButton
            icon={X}
            label={`Remove ${attachment.visual.kind}`}
            variant="neutral"
            size={32}
            onPress={() => composer.change({ attachment: null })}
          />
        </View>
      ) : (
        <Button
          label={ADD}
          icon={ImagePlus}
          variant="soft"
          size="small"
          busy={composer.isAttaching}
          className="self-start"
          onPress={() => setIsChoosing(true)}
        />
      )}
      <Sheet visible={isChoosing} title={ADD} onClose={() => setIsChoosing(false)}>
        <MediaSourceActions picker={composer.picker} />
      </Sheet>
    </>
  );
}
