import { sumBy } from 'es-toolkit/math/sumBy';
import { Image } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet, Text, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { initialsOf } from '@/utils/initials';
import { cn } from './cn';
import { Icon } from './Icon';

const tints = ['Rose', 'Amber', 'Mint', 'Sky', 'Violet'] as const;

const tintOf = (seed: string) =>
  tints[sumBy([...seed], (letter) => letter.charCodeAt(0)) % tints.length] ?? tints[0];

interface Props {
  /** Gives the initials. An empty name draws a silhouette. */
  name: string;
  uri?: string | null;
  size?: number;
  group?: boolean;
  /** Picks the tint. Pass an id, and it outlives a change of name. */
  seed?: string;
  className?: string;
}

/** The photo lies over the initials, so they show while it loads and if it cannot. */
export function Avatar({ name, uri, size = 56, group, seed, className }: Props) {
  const colors = useColors();
  const tint = tintOf(seed ?? name);
  const initials = group ? '' : initialsOf(name);
  return (
    <View
      aria-hidden
      className={cn('items-center justify-center overflow-hidden rounded-full', className)}
      style={{ width: size, height: size, backgroundColor: colors[`avatar${tint}`] }}
    >
      {initials ? (
        <Text
          allowFontScaling={false}
          className="font-semibold"
          style={{ fontSize: size * 0.36, color: colors[`onAvatar${tint}`] }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={group ? UsersRound : UserRound} tone={`onAvatar${tint}`} size={size * 0.44} />
      )}
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          // A copy on disk would outlive a sign-out.
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
