import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import { Icon, Text, type Tone } from '@/components/ui';
import type { Content } from '@/domain/chat/content';
import { previewOf } from '@/domain/chat/preview';
import { shorten } from '@/domain/text';

export const FOLDED_TEXT = 'Message from someone you blocked';

/** More than a line holds, and far less than a phone would otherwise lay out. */
const LONGEST = 120;

const icons: Partial<Record<Content['kind'], LucideIcon>> = {
  photo: Image,
  video: Video,
  voice: Mic,
  poll: ChartBar,
  call: Phone,
  deleted: Ban,
};

/** A message on one line. */
export function ContentPreview({ content, tone = 'muted' }: { content: Content; tone?: Tone }) {
  const icon = icons[content.kind];
  return (
    <View className="shrink flex-row items-center gap-1">
      {icon && <Icon icon={icon} tone={tone} size={14} />}
      <Text variant="caption" tone={tone} numberOfLines={1} className="shrink">
        {shorten(previewOf(content), LONGEST)}
      </Text>
    </View>
  );
}
