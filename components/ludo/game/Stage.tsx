import type { Ref } from 'react';
import { View } from 'react-native';
import type { Seat } from '@/domain/ludo/board';
import type { Audience } from '@/domain/ludo/narration';
import { cornerOf } from '@/domain/ludo/play';
import type { Scene } from '@/features/ludo/scene';
import type { Turn } from '@/hooks/ludo/useTurn';
import { Board } from '../board/Board';
import { PlayerPlate } from './PlayerPlate';

const MARGIN = 8;

interface Props {
  ref: Ref<View>;
  scene: Scene;
  audience: Audience;
  turn: Turn;
  width: number;
}

/** The board, with each player beside their corner. This is what a clip shows. */
export function Stage({ ref, scene, audience, turn, width }: Props) {
  const { play } = scene;

  function plateAt(corner: Seat) {
    const uid = play.playerIds.find((id) => cornerOf(play, id, audience.uid) === corner);
    return (
      <View className="max-w-44 flex-1">
        {uid && <PlayerPlate uid={uid} scene={scene} audience={audience} />}
      </View>
    );
  }

  return (
    <View
      ref={ref}
      collapsable={false}
      className="flex-1 justify-evenly bg-page"
      // A board is not mirrored for a language that runs right to left.
      style={{ paddingHorizontal: MARGIN, direction: 'ltr' }}
    >
      <View className="flex-row justify-between gap-2">
        {plateAt(1)}
        {plateAt(2)}
      </View>
      <Board
        scene={scene}
        viewerId={audience.uid}
        size={width - 2 * MARGIN}
        moves={turn.moves}
        onMove={turn.move}
      />
      <View className="flex-row justify-between gap-2">
        {plateAt(0)}
        {plateAt(3)}
      </View>
    </View>
  );
}
