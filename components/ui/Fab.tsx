import type { LucideIcon } from 'lucide-react-native';
import { useColors } from '@/hooks/useColors';
import { IconButton } from './IconButton';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** Floats over a tab's corner. Give the list beneath it 96 of bottom padding. */
export function Fab(props: Props) {
  const { primary } = useColors();
  return (
    <IconButton
      variant="primary"
      size={56}
      className="absolute bottom-5 right-4"
      style={{ boxShadow: `0 6px 16px ${primary}55` }}
      {...props}
    />
  );
}
