import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import Link from 'lucide-react-native/icons/link';
import { ScrollView, View } from 'react-native';
import {
  Banner,
  IconButton,
  OfflineBanner,
  ScreenHeader,
  SectionTitle,
  Text,
} from '@/components/ui';
import { linkTo } from '@/domain/links';
import type { Invitation } from '@/domain/ludo/game';
import { listPlayers } from '@/domain/ludo/narration';
import { MODE_NAMES } from '@/domain/ludo/play';
import { SECOND } from '@/domain/time';
import { useAudience } from '@/hooks/ludo/useAudience';
import { useAttempt } from '@/hooks/useAttempt';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerTime } from '@/hooks/useServerTime';
import { formatDuration } from '@/utils/durations';
import { ModeArt } from '../lobby/ModeArt';
import { OpenSeat } from './OpenSeat';
import { RoomActions } from './RoomActions';
import { SeatRow } from './SeatRow';

function TimeLeft({ deadline }: { deadline: number }) {
  const left = deadline - useServerTime(SECOND);
  return (
    <Text variant="note" tone="muted" className="text-center tabular-nums">
      This invite is open for {formatDuration(left / SECOND)}
    </Text>
  );
}

function sidesOf({ teams, playerIds }: Invitation, uid: string) {
  if (!teams) return [{ title: 'Players', playerIds }];
  return teams
    .filter((team) => team.playerIds.length > 0)
    .map((team) => ({ ...team, title: team.playerIds.includes(uid) ? 'Your team' : 'Opponents' }));
}

export function WaitingRoom({ game }: { game: Invitation }) {
  const attempt = useAttempt();
  const isOnline = useIsOnline();
  const audience = useAudience(game.declinedIds);
  const isHost = audience.uid === game.hostId;

  const copyLink = () =>
    attempt(
      setStringAsync(createURL(linkTo.ludoGame(game.id))),
      'Link copied. It opens for those invited.',
    );

  return (
    <>
      <ScreenHeader
        title={MODE_NAMES[game.mode]}
        actions={<IconButton icon={Link} label="Copy invite link" onPress={copyLink} />}
      />
      <ScrollView contentContainerClassName="w-full max-w-xl self-center">
        <View className="items-center gap-2 px-4 pb-1 pt-5">
          <ModeArt mode={game.mode} size={48} />
          <TimeLeft deadline={game.deadline} />
        </View>
        {game.declinedIds.length > 0 && (
          <Banner
            tone="muted"
            message={`${listPlayers(audience, game.declinedIds)} can't play.`}
            className="mx-4 mt-2"
          />
        )}
        {sidesOf(game, audience.uid).map(({ title, playerIds }) => (
          <View key={title} role="group" aria-label={title}>
            <SectionTitle title={title} />
            {playerIds.map((uid) => (
              <SeatRow key={uid} game={game} uid={uid} />
            ))}
          </View>
        ))}
        {isHost && <OpenSeat game={game} />}
        {isHost && game.teams && (
          <Text variant="caption" tone="muted" className="px-5 pb-2 text-center">
            Tap a handshake to choose your partner.
          </Text>
        )}
      </ScrollView>
      <View className="w-full max-w-xl gap-1 self-center px-4 pb-2 pt-3">
        {isOnline ? <RoomActions game={game} /> : <OfflineBanner />}
      </View>
    </>
  );
}
