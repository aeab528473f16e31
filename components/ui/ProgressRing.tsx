import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '@/hooks/useColors';
import { percentOf, progressRole, type ProgressProps } from './progress';

interface Props extends ProgressProps, PropsWithChildren {
  size?: number;
  thickness?: number;
}

/** Its children stand in the middle: an avatar, a button that cancels. */
export function ProgressRing({
  value,
  label,
  tone = 'primary',
  size = 48,
  thickness = 3,
  children,
}: Props) {
  const stroke = useColors()[tone];
  const percent = percentOf(value);
  const centre = size / 2;
  const radius = centre - thickness / 2;
  const length = 2 * Math.PI * radius;
  const ring = { cx: centre, cy: centre, r: radius, fill: 'none', stroke, strokeWidth: thickness };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View {...progressRole(label, percent)} className="absolute inset-0">
        <Svg width={size} height={size}>
          <Circle {...ring} strokeOpacity={0.2} />
          <Circle
            {...ring}
            strokeLinecap="round"
            strokeDasharray={[length, length]}
            strokeDashoffset={length * (1 - percent / 100)}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
