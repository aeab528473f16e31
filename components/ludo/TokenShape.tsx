import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import type { Seat } from '@/domain/ludo/board';
import { useColors } from '@/hooks/useColors';
import { seatLooks } from './seatLooks';

interface Props {
  seat: Seat;
  size: number;
  /** Stands on the token in place of its inlay. */
  number?: number;
}

export function TokenShape({ seat, size, number }: Props) {
  const colors = useColors();
  const { color, ink, outline } = seatLooks[seat];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-13.5 -13 27 27">
        <G strokeLinejoin="round">
          <Path
            d={outline}
            stroke={colors.scrim}
            strokeOpacity={0.3}
            strokeWidth={8.6}
            transform="translate(0 0.9)"
          />
          <Path d={outline} stroke={colors.onPrimary} strokeWidth={7.4} />
          <Path d={outline} fill={colors[color]} stroke={colors[color]} strokeWidth={4} />
          {!number && (
            <Path d={outline} fill={colors.onPrimary} fillOpacity={0.55} transform="scale(0.45)" />
          )}
        </G>
      </Svg>
      {number ? (
        <View className="absolute inset-0 items-center justify-center">
          <Text
            allowFontScaling={false}
            className="font-extrabold"
            style={{ color: colors[ink], fontSize: size * 0.44, lineHeight: size * 0.6 }}
          >
            {number}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
