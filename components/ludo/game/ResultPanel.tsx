import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { Button, IconDisc, Text } from '@/components/ui';
import type { StartedGame } from '@/domain/ludo/game';
import { tellStanding, type Audience } from '@/domain/ludo/narration';
import type { ClipSharing } from '@/hooks/ludo/useClipSharing';
import { useRematch } from '@/hooks/ludo/useRematch';
import { useAppNavigation } from '@/hooks/useAppNavigation';

function reasonOf({ state, mode }: StartedGame): string {
  if (mode === 'teamUp')
    return state === 'finished' ? 'All eight tokens are home.' : 'The other team left.';
  return state === 'finished' ? 'All four tokens are home.' : 'Everyone else left.';
}

interface Props {
  game: StartedGame;
  audience: Audience;
  clip: ClipSharing;
}

export function ResultPanel({ game, audience, clip }: Props) {
  const navigation = useAppNavigation();
  const rematch = useRematch(game);
  const hasWon = game.winnerIds.includes(audience.uid);

  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={Trophy} tone={hasWon ? 'warning' : 'muted'} size={56} />
        <View className="flex-1">
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {tellStanding(audience, game)}
            {hasWon && '!'}
          </Text>
          <Text variant="note" tone="muted" maxFontSizeMultiplier={1.3}>
            {reasonOf(game)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {clip.isRecorded && (
          <Button
            label="Share clip"
            icon={Share2}
            variant="soft"
            size="small"
            className="grow"
            busy={clip.share.isPending}
            onPress={() => clip.share.run()}
          />
        )}
        <Button
          label="Check the dice"
          icon={ShieldCheck}
          variant="soft"
          size="small"
          className="grow"
          onPress={() => navigation.navigate('LudoDice', { gameId: game.id })}
        />
      </View>
      <Button
        label={rematch.isOffered ? 'Join the rematch' : 'Rematch'}
        icon={RotateCcw}
        busy={rematch.isPending}
        onPress={() => rematch.run()}
      />
    </>
  );
}
