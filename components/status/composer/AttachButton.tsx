import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { MediaSourceActions } from '@/components/media/MediaSourceActions';
import { Button, Sheet } from '@/components/ui';
import { MAX_STATUS_VIDEO_SEC } from '@/domain/status/status';
import { useMediaPicker } from '@/hooks/media/useMediaPicker';
import type { StatusComposer } from '@/hooks/status/useStatusComposer';

export function AttachButton({ composer: { setFile, isPosting } }: { composer: StatusComposer }) {
  const [isOpen, setIsOpen] = useState(false);
  const picker = useMediaPicker({
    maxVideoSec: MAX_STATUS_VIDEO_SEC,
    onPicked: ([file]) => setFile(file),
  });
  return (
    <>
      <Button
        variant="soft"
        size="small"
        icon={ImagePlus}
        label="Photo or video"
        busy={picker.isPreparing}
        disabled={isPosting}
        className="shrink"
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Photo or video" onClose={() => setIsOpen(false)}>
        <MediaSourceActions picker={picker} />
      </Sheet>
    </>
  );
}
