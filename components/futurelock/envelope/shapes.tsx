import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '@/hooks/useColors';

export const BODY = { width: 208, height: 136 };
export const FLAP = { width: BODY.width, height: 86 };
const PAPER = { width: 176, height: 116 };
export const SEAL_EDGE = 56;

/** The point of a closed flap is at the bottom. */
const FLAP_OUTLINE = 'M14 0H194Q202 0 206 7L114 81Q104 89 94 81L2 7Q6 0 14 0Z';
const BOTTOM_FOLD = 'M4 132L94 72Q104 66 114 72L204 132Q200 136 194 136H14Q8 136 4 132Z';

export function Lining() {
  const { canvasOrchid } = useColors();
  return (
    <Svg {...BODY}>
      <Rect {...BODY} rx={14} fill={canvasOrchid} />
    </Svg>
  );
}

export function Pocket() {
  const { primary, onPrimary } = useColors();
  return (
    <Svg {...BODY}>
      <Path
        d="M0 14Q0 9 2 6L104 86L206 6Q208 9 208 14V122Q208 136 194 136H14Q0 136 0 122Z"
        fill={primary}
      />
      <Path d={BOTTOM_FOLD} fill={primary} />
      <Path d={BOTTOM_FOLD} fill={onPrimary} opacity={0.14} />
    </Svg>
  );
}

export function Flap({ isOpen = false }) {
  const { glow, canvasOrchid } = useColors();
  return (
    <Svg {...FLAP}>
      <Path
        d={FLAP_OUTLINE}
        fill={isOpen ? canvasOrchid : glow}
        transform={isOpen ? `translate(0 ${FLAP.height}) scale(1 -1)` : undefined}
      />
    </Svg>
  );
}

export function Paper() {
  const { onPrimary, glow } = useColors();
  return (
    <Svg {...PAPER}>
      <Rect {...PAPER} rx={10} fill={onPrimary} />
      <Path
        d="M22 24H78M22 44H154M22 60H154M22 76H122"
        stroke={glow}
        strokeOpacity={0.35}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function WaxSeal() {
  const { dawn, canvasEmber } = useColors();
  const centre = { cx: SEAL_EDGE / 2, cy: SEAL_EDGE / 2 };
  return (
    <Svg width={SEAL_EDGE} height={SEAL_EDGE}>
      <Circle
        {...centre}
        r={21}
        fill={dawn}
        stroke={dawn}
        strokeWidth={13}
        strokeDasharray={[0.1, 10.9]}
        strokeLinecap="round"
      />
      <Circle
        {...centre}
        r={18.5}
        fill="none"
        stroke={canvasEmber}
        strokeOpacity={0.35}
        strokeWidth={1.5}
      />
      <Path
        d="M23.5 26V23a4.5 4.5 0 0 1 9 0V26"
        fill="none"
        stroke={canvasEmber}
        strokeWidth={2.5}
      />
      <Rect x={20} y={25.5} width={16} height={12} rx={3} fill={canvasEmber} />
    </Svg>
  );
}

export function Spark({ edge, color }: { edge: number; color: string }) {
  return (
    <Svg width={edge} height={edge} viewBox="-10 -10 20 20">
      <Path d="M0 -10Q2 -2 10 0Q2 2 0 10Q-2 2 -10 0Q-2 -2 0 -10Z" fill={color} />
    </Svg>
  );
}
