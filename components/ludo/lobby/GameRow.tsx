import { without } from 'es-toolkit/array/without';
import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import { IconDisc, Row, Tag } from '@/components/ui';
import type { Game } from '@/domain/ludo/game';
import { obstacleToStart } from '@/domain/ludo/invitation';
import { listPlayers, tellStanding } from '@/domain/ludo/narration';
import { MODE_NAMES } from '@/domain/ludo/play';
import { useAudience } from '@/hooks/ludo/useAudience';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatListTime } from '@/utils/dates';
import { BoardArt } from '../board/BoardArt';

export function GameRow({ game }: { game: Game }) {
  const navigation = useAppNavigation();
  const audience = useAudience(game.playerIds);
  const { uid } = audience;
  const readiness =
    game.state === 'inviting' && obstacleToStart(game) ? 'Waiting for players' : 'Ready to start';
  const row = {
    title: listPlayers(audience, without(game.playerIds, uid)) || 'Your game',
    subtitle: `${MODE_NAMES[game.mode]} · ${game.state === 'inviting' ? readiness : tellStanding(audience, game)}`,
    onPress: () => navigation.navigate('LudoGame', { gameId: game.id }),
  };

  if (game.state === 'finished' || game.state === 'abandoned') {
    const hasWon = game.winnerIds.includes(uid);
    return (
      <Row
        {...row}
        leading={
          <IconDisc icon={hasWon ? Trophy : Flag} tone={hasWon ? 'warning' : 'muted'} size={48} />
        }
        meta={formatListTime(game.deadline)}
      />
    );
  }
  return (
    <Row
      {...row}
      leading={<BoardArt size={48} playerCount={game.playerIds.length} nearSeat={0} />}
      trailing={game.state === 'active' && game.turnUserId === uid && <Tag label="Play" />}
    />
  );
}
