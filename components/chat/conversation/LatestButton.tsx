import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Button, Icon, Touchable } from '@/components/ui';
import { counted } from '@/domain/wording';
import { useArrivalCount } from '@/hooks/chat/useArrivalCount';
import { useJump } from '@/hooks/chat/useJump';

export function LatestButton() {
  const count = useArrivalCount();
  const jump = useJump();

  return count > 0 ? (
    <Button
      label={counted(count, 'new message')}
      icon={ChevronDown}
      size="small"
      className="absolute bottom-3 right-3"
      onPress={jump.toEnd}
    />
  ) : (
    <Touchable
      aria-label="Go to the latest message"
      className="absolute bottom-3 right-3 h-11 w-11 items-center justify-center rounded-full border border-line bg-card"
      onPress={jump.toEnd}
    >
      <Icon icon={ChevronDown} tone="accent" />
    </Touchable>
  );
}
