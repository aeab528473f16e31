import EyeOff from 'lucide-react-native/icons/eye-off';
import { Icon, Text, Touchable } from '@/components/ui';
import { FOLDED_TEXT } from '../ContentPreview';

export function FoldedMessage({ onShow }: { onShow: () => void }) {
  return (
    <Touchable className="min-h-11 flex-row items-center gap-2 px-5 py-1" onPress={onShow}>
      <Icon icon={EyeOff} tone="muted" size={16} />
      <Text variant="caption" tone="muted" className="shrink">
        {FOLDED_TEXT}
      </Text>
      <Text variant="caption" tone="accent" className="font-semibold">
        Show
      </Text>
    </Touchable>
  );
}
