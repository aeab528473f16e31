import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { Button, Card, Text } from '@/components/ui';
import type { Audit } from '@/domain/ludo/audit';
import type { StartedGame } from '@/domain/ludo/game';
import { seatOf } from '@/domain/ludo/play';
import { useAttempt } from '@/hooks/useAttempt';
import { PlayerRolls } from './PlayerRolls';
import { Verdict } from './Verdict';

export function DiceReport({ game, audit }: { game: StartedGame; audit: Audit }) {
  const attempt = useAttempt();

  function copyProof() {
    const { seedHash, seed, playerIds } = game;
    const salts = playerIds.map((uid) => game.salts[uid]);
    const rolls = audit.rolls.map(({ value }) => value);
    attempt(setStringAsync(JSON.stringify({ seedHash, seed, salts, rolls })), 'Proof copied.');
  }

  return (
    <>
      <Verdict audit={audit} />
      {game.playerIds.map((uid) => (
        <PlayerRolls
          key={uid}
          uid={uid}
          seat={seatOf(game, uid)}
          rolls={audit.rolls.filter((roll) => roll.uid === uid).map(({ value }) => value)}
        />
      ))}
      <Card className="gap-3">
        <Text role="heading" aria-level={2} variant="strong">
          How it works
        </Text>
        <Text variant="note" tone="muted">
          Before a game, Morrow picks a secret seed and shows your phone its seal. Each
          player&apos;s phone then adds a random value. Together they decide every roll, so no roll
          can be chosen or changed. The seed is revealed when the game ends.
        </Text>
        <Button
          label="Copy the proof"
          icon={Copy}
          variant="neutral"
          size="small"
          onPress={copyProof}
        />
      </Card>
    </>
  );
}
