import { View } from 'react-native';
import { ModeCards } from '@/components/ludo/lobby/ModeCards';
import { ConnectionPicker } from '@/components/people/ConnectionPicker';
import { Button, OfflineBanner, Screen, ScreenHeader, Text } from '@/components/ui';
import { MAX_INVITEES } from '@/domain/ludo/api';
import { useNewGame } from '@/hooks/ludo/useNewGame';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/types/routes';

export function NewGameScreen({ route }: ScreenProps<'NewLudoGame'>) {
  const isOnline = useIsOnline();
  const { mode, setMode, inviteeIds, setInviteeIds, missing, create } = useNewGame(route.params);

  return (
    <Screen avoidKeyboard>
      <ScreenHeader title="New game" />
      <ConnectionPicker
        header={<ModeCards chosen={mode} onChoose={setMode} />}
        selected={inviteeIds}
        onChange={setInviteeIds}
        max={MAX_INVITEES}
      />
      <View className="gap-2 px-4 py-3">
        {isOnline ? (
          <Text role="status" variant="note" tone="muted" className="text-center">
            {missing > 0
              ? `Choose ${missing} more to play with.`
              : `${inviteeIds.length + 1} players, with you.`}
          </Text>
        ) : (
          <OfflineBanner />
        )}
        <Button
          label="Invite"
          disabled={missing > 0 || !isOnline}
          busy={create.isPending}
          onPress={() => create.run()}
        />
      </View>
    </Screen>
  );
}
