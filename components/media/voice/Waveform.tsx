import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export const BARS = 28;

const HEIGHT = 26;
const STEP = 5;
const THICKNESS = 3;

function bar(level: number, index: number) {
  const length = Math.max(0.5, level * (HEIGHT - THICKNESS));
  return `M${(index + 0.5) * STEP} ${(HEIGHT - length) / 2}v${length}`;
}

interface Props {
  levels: number[];
  tone: ColorName;
  /** The share of the bars that is drawn in full colour. */
  played?: number;
}

/** Two paths rather than a view for each bar, so that a list of notes stays light. */
export function Waveform({ levels, tone, played = 1 }: Props) {
  const pen = {
    stroke: useColors()[tone],
    strokeWidth: THICKNESS,
    strokeLinecap: 'round',
  } as const;
  const bars = levels.map(bar);
  const reached = Math.ceil(played * bars.length);
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${bars.length * STEP} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path {...pen} d={bars.join('')} strokeOpacity={0.45} />
      {reached > 0 && <Path {...pen} d={bars.slice(0, reached).join('')} />}
    </Svg>
  );
}
