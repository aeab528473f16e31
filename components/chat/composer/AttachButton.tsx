import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { MediaPreview } from '@/components/media/MediaPreview';
import { MediaSourceActions } from '@/components/media/MediaSourceActions';
import { IconButton, Sheet } from '@/components/ui';
import { MAX_FILES_AT_ONCE, MAX_MESSAGE_LENGTH } from '@/domain/chat/limits';
import type { Local, Visual } from '@/domain/media/types';
import { useMediaPicker } from '@/hooks/media/useMediaPicker';
import { TogetherActions } from './TogetherActions';

interface Props {
  disabled: boolean;
  onSend: (files: Local[], caption: string) => void;
}

export function AttachButton({ disabled, onSend }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const [picked, setPicked] = useState<Local<Visual>[]>([]);
  const picker = useMediaPicker({ onPicked: setPicked, maxCount: MAX_FILES_AT_ONCE });

  return (
    <>
      <IconButton
        icon={Plus}
        label="Attach"
        disabled={disabled}
        busy={picker.isPreparing}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Attach" onClose={() => setIsOpen(false)}>
        <MediaSourceActions picker={picker} />
        <TogetherActions />
      </Sheet>
      <MediaPreview
        items={picked}
        captionLimit={MAX_MESSAGE_LENGTH}
        onSend={(files, caption) => {
          setPicked([]);
          onSend(files, caption);
        }}
        onClose={() => setPicked([])}
      />
    </>
  );
}
