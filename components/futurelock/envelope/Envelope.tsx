import { useWindowDimensions, View } from 'react-native';
import { useUnsealing } from '@/hooks/futurelock/useUnsealing';
import { useColors } from '@/hooks/useColors';
import { Layer } from './Layer';
import { BODY, Flap, FLAP, Lining, Paper, Pocket, SEAL_EDGE, Spark, WaxSeal } from './shapes';

const EDGE = 272;
const TOP = (EDGE - BODY.height) / 2;

/** The open flap reaches down behind the body, past its round corners. */
const HINGE_DEPTH = 12;

/** On a screen shorter than this the drawing shrinks, to leave the countdown in view. */
const TALL_SCREEN = 720;

const SPARKS = [
  { x: -128, y: -52, edge: 16 },
  { x: -104, y: -104, edge: 24 },
  { x: -52, y: -132, edge: 14 },
  { x: 60, y: -134, edge: 20 },
  { x: 108, y: -98, edge: 14 },
  { x: 130, y: -44, edge: 22 },
];

interface Props {
  isOpening?: boolean;
  onOpened?: () => void;
}

/** A sealed envelope. Opening, it loses its seal, lifts its flap and lets the letter rise with the sun. */
export function Envelope({ isOpening = false, onOpened }: Props) {
  const { glow, dawn } = useColors();
  const progress = useUnsealing(isOpening, onOpened);
  const scale = useWindowDimensions().height < TALL_SCREEN ? 0.62 : 1;
  const frame = {
    width: EDGE,
    height: EDGE,
    margin: (EDGE * (scale - 1)) / 2,
    transform: [{ scale }],
  };

  return (
    <View aria-hidden className="items-center self-center rounded-full bg-tint" style={frame}>
      <Layer
        progress={progress}
        during={[0.3, 0.85]}
        place={{ top: 0 }}
        scale={[0.4, 1]}
        opacity={[0, 1]}
      >
        <View className="rounded-full bg-dawn" style={{ width: EDGE, height: EDGE }} />
      </Layer>
      {SPARKS.map(({ x, y, edge }, index) => (
        <Layer
          key={x}
          progress={progress}
          during={[0.45, 0.9]}
          place={{ top: EDGE / 2 - edge }}
          x={[0, x]}
          y={[0, y]}
          opacity={[0, 1]}
        >
          <Spark edge={edge} color={index % 2 ? glow : dawn} />
        </Layer>
      ))}
      <Layer
        progress={progress}
        during={[0.3, 0.5]}
        place={{ top: TOP + HINGE_DEPTH - FLAP.height, transformOrigin: 'bottom' }}
        scaleY={[0, 1]}
      >
        <Flap isOpen />
      </Layer>
      <View className="absolute" style={{ top: TOP }}>
        <Lining />
      </View>
      <Layer progress={progress} during={[0.42, 0.85]} place={{ top: TOP + 16 }} y={[0, -62]}>
        <Paper />
      </Layer>
      <View className="absolute" style={{ top: TOP }}>
        <Pocket />
      </View>
      <Layer
        progress={progress}
        during={[0.14, 0.36]}
        place={{ top: TOP, transformOrigin: 'top' }}
        scaleY={[1, 0]}
      >
        <Flap />
      </Layer>
      <Layer
        progress={progress}
        during={[0, 0.2]}
        place={{ top: TOP + FLAP.height - SEAL_EDGE * 0.65 }}
        scale={[1, 1.7]}
        opacity={[1, 0]}
      >
        <WaxSeal />
      </Layer>
    </View>
  );
}
