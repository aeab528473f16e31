import X from 'lucide-react-native/icons/x';
import { IconButton, ProgressRing } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { idOf } from '@/domain/media/keys';
import type { Showable } from '@/domain/media/types';
import { useUploadProgress } from '@/hooks/media/useUploadProgress';

interface Props {
  media: Showable;
  tone: ColorName;
  onCancel: () => void;
}

export function UploadRing({ media, tone, onCancel }: Props) {
  return (
    <ProgressRing value={useUploadProgress(idOf(media))} label="Uploading" tone={tone} size={44}>
      <IconButton icon={X} label="Cancel upload" tone={tone} size={32} onPress={onCancel} />
    </ProgressRing>
  );
}
