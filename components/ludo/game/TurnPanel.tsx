import Dices from 'lucide-react-native/icons/dices';
import { Pressable, View } from 'react-native';
import { Banner, Button, OfflineBanner, Text } from '@/components/ui';
import { tellStanding, tellStep, type Audience } from '@/domain/ludo/narration';
import { seatOf } from '@/domain/ludo/play';
import { dieOf } from '@/features/ludo/scene';
import type { Playing } from '@/features/ludo/table';
import type { Turn } from '@/hooks/ludo/useTurn';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Countdown } from './Countdown';
import { Die } from './Die';
import { MoveChoices } from './MoveChoices';

interface Props {
  playing: Playing;
  audience: Audience;
  turn: Turn;
}

function Controls({ playing: { game }, audience, turn }: Props) {
  if (!useIsOnline()) return <OfflineBanner className="min-h-[52px] content-center" />;
  if (game.leftIds.includes(audience.uid)) {
    return <Banner tone="muted" message="You're out of this game, but you can watch." />;
  }
  if (turn.moves.length > 0) {
    const seat = seatOf(game, game.turnOwnerId);
    return <MoveChoices moves={turn.moves} seat={seat} audience={audience} onMove={turn.move} />;
  }
  return (
    <Button
      label="Roll"
      icon={Dices}
      variant={turn.canRoll ? 'primary' : 'neutral'}
      disabled={!turn.canRoll}
      onPress={turn.roll}
    />
  );
}

export function TurnPanel(props: Props) {
  const { playing, audience, turn } = props;
  const { game, scene } = playing;
  const { play, step } = scene;
  const hint = play.awaiting === 'roll' ? 'Ready to roll.' : `A ${play.lastRoll} to play.`;

  return (
    <>
      <View className="min-h-16 flex-row items-center gap-3">
        {/* The Roll button is the same control for a screen reader. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="active:opacity-60"
          disabled={!turn.canRoll}
          onPress={turn.roll}
        >
          <Die
            seat={seatOf(play, play.turnOwnerId)}
            value={dieOf(scene)}
            isRolling={turn.isRolling}
          />
        </Pressable>
        <View className="flex-1">
          <Text
            role="heading"
            aria-level={2}
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {tellStanding(audience, play)}
          </Text>
          <Text variant="note" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {turn.isRolling ? 'Rolling…' : step ? tellStep(audience, step) : hint}
          </Text>
        </View>
        {game.state === 'active' && (
          <Countdown deadline={game.deadline} isOwn={game.turnUserId === audience.uid} />
        )}
      </View>
      <Controls {...props} />
    </>
  );
}
