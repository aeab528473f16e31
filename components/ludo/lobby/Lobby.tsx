import Dices from 'lucide-react-native/icons/dices';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button, EmptyState, ErrorState, SectionTitle, SkeletonRows } from '@/components/ui';
import { describeError } from '@/domain/refusal';
import { useLobby } from '@/hooks/ludo/useLobby';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { RulesSheet } from '../RulesSheet';
import { GameRow } from './GameRow';
import { InviteRow } from './InviteRow';
import { ModeCards } from './ModeCards';

export function Lobby() {
  const navigation = useAppNavigation();
  const [showsRules, setShowsRules] = useState(false);
  const { invites, inProgress, results } = useLobby();
  const ended = results.data ?? [];
  const isEmpty = results.isSuccess && invites.length + inProgress.length + ended.length === 0;

  return (
    <ScrollView contentContainerClassName="pb-4">
      <ModeCards onChoose={(mode) => navigation.navigate('NewLudoGame', { mode })} />

      {invites.length > 0 && <SectionTitle title="Invites" />}
      {invites.map((game) => (
        <InviteRow key={game.id} game={game} />
      ))}
      {inProgress.length > 0 && <SectionTitle title="In progress" />}
      {inProgress.map((game) => (
        <GameRow key={game.id} game={game} />
      ))}
      {ended.length > 0 && <SectionTitle title="Recent results" />}
      {ended.map((game) => (
        <GameRow key={game.id} game={game} />
      ))}

      {results.isPending && <SkeletonRows count={2} />}
      {results.isError && (
        <ErrorState message={describeError(results.error)} onRetry={results.refetch} />
      )}
      {isEmpty && (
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
        className="self-center"
        onPress={() => setShowsRules(true)}
      />
      <RulesSheet visible={showsRules} onClose={() => setShowsRules(false)} />
    </ScrollView>
  );
}
