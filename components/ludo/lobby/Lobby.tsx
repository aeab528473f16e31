import { FlashList } from '@shopify/flash-list';
import Dices from 'lucide-react-native/icons/dices';
import { useState, type ReactElement } from 'react';
import { Button, EmptyState, ErrorState, SectionTitle, SkeletonRows } from '@/components/ui';
import type { Game, Invitation } from '@/domain/ludo/game';
import { describeError } from '@/domain/refusal';
import { useLobby } from '@/hooks/ludo/useLobby';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { RulesSheet } from '../RulesSheet';
import { GameRow } from './GameRow';
import { InviteRow } from './InviteRow';
import { ModeCards } from './ModeCards';

const inviteRow = (game: Invitation) => <InviteRow key={game.id} game={game} />;
const gameRow = (game: Game) => <GameRow key={game.id} game={game} />;
// For a moment, a game that has just ended can be among the live ones too.
const resultRow = (game: Game) => <GameRow key={`${game.id} result`} game={game} />;

const section = (title: string, rows: ReactElement[]) =>
  rows.length > 0 ? [<SectionTitle key={title} title={title} />, ...rows] : [];

export function Lobby() {
  const navigation = useAppNavigation();
  const [showsRules, setShowsRules] = useState(false);
  const { invites, inProgress, results } = useLobby();
  const rows = [
    ...section('Invites', invites.map(inviteRow)),
    ...section('In progress', inProgress.map(gameRow)),
    ...section('Recent results', results.data?.map(resultRow) ?? []),
  ];

  const footer = (
    <>
      {results.isPending && <SkeletonRows count={2} />}
      {results.isError && (
        <ErrorState message={describeError(results.error)} onRetry={results.refetch} />
      )}
      {results.isSuccess && rows.length === 0 && (
        <EmptyState
          icon={Dices}
          title="No games yet"
          message="Choose a mode and invite your friends."
          className="pb-2"
        />
      )}
      <Button
        label="How to play"
        variant="plain"
        size="small"
        className="mb-4 self-center"
        onPress={() => setShowsRules(true)}
      />
    </>
  );

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={({ key }) => String(key)}
        renderItem={({ item }) => item}
        ListHeaderComponent={
          <ModeCards onChoose={(mode) => navigation.navigate('NewLudoGame', { mode })} />
        }
        ListFooterComponent={footer}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <RulesSheet visible={showsRules} onClose={() => setShowsRules(false)} />
    </>
  );
}
