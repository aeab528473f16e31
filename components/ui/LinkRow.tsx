import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Icon } from './Icon';
import { groupedRowClasses, RowLabel, type RowLabelProps } from './RowLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends RowLabelProps {
  onPress: () => void;
  /** The setting as it stands, in a word or two. */
  value?: string;
  /** Leaves the app. */
  external?: boolean;
  disabled?: boolean;
}

export function LinkRow({ onPress, value, external, disabled, ...label }: Props) {
  return (
    <Touchable
      role={external ? 'link' : 'button'}
      disabled={disabled}
      className={groupedRowClasses}
      onPress={onPress}
    >
      <RowLabel {...label} />
      {value ? (
        <Text variant="note" tone="muted" numberOfLines={1} className="max-w-[35%]">
          {value}
        </Text>
      ) : null}
      <Icon icon={external ? ExternalLink : ChevronRight} tone="lineStrong" size={18} />
    </Touchable>
  );
}
