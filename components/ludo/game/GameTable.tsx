import { useRef } from 'react';
import { View } from 'react-native';
import { Card, cn, ScreenHeader } from '@/components/ui';
import { MODE_NAMES } from '@/domain/ludo/play';
import type { Playing, Table } from '@/features/ludo/table';
import { useAudience } from '@/hooks/ludo/useAudience';
import { useClipSharing } from '@/hooks/ludo/useClipSharing';
import { useGameFeel } from '@/hooks/ludo/useGameFeel';
import { useRecording } from '@/hooks/ludo/useRecording';
import { useTurn } from '@/hooks/ludo/useTurn';
import { ClipMaker } from './ClipMaker';
import { Confetti } from './Confetti';
import { GameMenu } from './GameMenu';
import { RecordToggle } from './RecordToggle';
import { ResultPanel } from './ResultPanel';
import { Stage } from './Stage';
import { StageFrame } from './StageFrame';
import { StayAwake } from './StayAwake';
import { TurnPanel } from './TurnPanel';

/** A game from its first roll to its result. */
export function GameTable({ table, playing }: { table: Table; playing: Playing }) {
  const { game, scene } = playing;
  const stage = useRef<View>(null);
  const audience = useAudience(game.playerIds);
  const turn = useTurn(table, playing);
  const recording = useRecording(playing, stage);
  const clip = useClipSharing(game.id);
  useGameFeel(scene, audience);

  const isOver = scene.play.state !== 'active';
  const hasJustWon = scene.step !== null && scene.play.winnerIds.includes(audience.uid);

  return (
    <>
      <ScreenHeader
        title={MODE_NAMES[game.mode]}
        actions={
          <>
            {!isOver && <RecordToggle isOn={recording.isOn} onToggle={recording.toggle} />}
            <GameMenu gameId={game.id} canLeave={!isOver && !game.leftIds.includes(audience.uid)} />
          </>
        }
      />
      {recording.isFilming && <StayAwake />}
      {clip.job && <ClipMaker job={clip.job} progress={clip.progress} />}
      <View className={cn('flex-1', clip.job && 'hidden')}>
        <StageFrame>
          {(width) => (
            <>
              <Stage ref={stage} scene={scene} audience={audience} turn={turn} width={width} />
              {hasJustWon && <Confetti reach={width / 2} />}
            </>
          )}
        </StageFrame>
        <View className="w-full max-w-xl self-center px-2 pb-2">
          <Card className="gap-3 rounded-sheet p-3">
            {isOver ? (
              <ResultPanel game={game} audience={audience} clip={clip} />
            ) : (
              <TurnPanel playing={playing} audience={audience} turn={turn} />
            )}
          </Card>
        </View>
      </View>
    </>
  );
}
