import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { IconButton, Sheet, SheetAction } from '@/components/ui';
import { useLeaveGame } from '@/hooks/ludo/useLeaveGame';
import { RulesSheet } from '../RulesSheet';

const LEAVING = {
  title: 'Leave this game?',
  message: "You give up your seat, and can't take it again.",
  confirmLabel: 'Leave',
};

export function GameMenu({ gameId, canLeave }: { gameId: string; canLeave: boolean }) {
  const [sheet, setSheet] = useState<'menu' | 'rules'>();
  const { leave } = useLeaveGame(gameId);
  const close = () => setSheet(undefined);

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label="Game options"
        tone="ink"
        onPress={() => setSheet('menu')}
      />
      <Sheet visible={sheet === 'menu'} title="Game options" onClose={close}>
        <SheetAction
          icon={CircleQuestionMark}
          label="How to play"
          onPress={() => setSheet('rules')}
        />
        {canLeave && (
          <SheetAction icon={LogOut} label="Leave game" danger onPress={() => leave(LEAVING)} />
        )}
      </Sheet>
      <RulesSheet visible={sheet === 'rules'} onClose={close} />
    </>
  );
}
