import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import type { Story } from '@/domain/status/playlist';
import { useColors } from '@/hooks/useColors';

const SIZE = 60;
const STROKE = 3;
const RADIUS = (SIZE - STROKE) / 2;
const AROUND = 2 * Math.PI * RADIUS;

/** An avatar in a ring with a segment for each status, clockwise from the top. */
export function StatusRing({ story: { ownerId, entries } }: { story: Story }) {
  const colors = useColors();
  const share = AROUND / entries.length;
  const gap = entries.length > 1 ? Math.min(5, share / 3) : 0;

  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={SIZE} height={SIZE}>
        {entries.map(({ id, isViewed }, index) => (
          <Circle
            key={id}
            cx={SIZE / 2}
            cy={SIZE / 2}
            r={RADIUS}
            fill="none"
            stroke={isViewed ? colors.lineStrong : colors.glow}
            strokeWidth={isViewed ? STROKE / 2 : STROKE}
            strokeDasharray={[share - gap, AROUND - share + gap]}
            strokeDashoffset={AROUND * 1.25 - index * share - gap / 2}
          />
        ))}
      </Svg>
      <PersonAvatar uid={ownerId} size={entries.length > 0 ? 48 : 56} className="absolute" />
    </View>
  );
}
