import Eye from 'lucide-react-native/icons/eye';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Sheet, useConfirm } from '@/components/ui';
import { useStatusViews } from '@/hooks/status/useStatusViews';
import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { ViewedByList } from './ViewedByList';

export function OwnerBar({ id, onEngage }: { id: string; onEngage: (isEngaged: boolean) => void }) {
  const { status } = useSession();
  const views = useStatusViews(id);
  const confirm = useConfirm();
  const attempt = useAttempt();
  const [isListOpen, setIsListOpen] = useState(false);

  function showList(isOpen: boolean) {
    setIsListOpen(isOpen);
    onEngage(isOpen);
  }

  async function askToDelete() {
    onEngage(true);
    const isSure = await confirm({
      title: 'Delete this status?',
      message: 'It goes for everyone, along with its views.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (isSure) await attempt(status.delete(id), 'Status deleted.');
    onEngage(false);
  }

  return (
    <View className="flex-row items-center justify-between gap-2">
      <Button
        variant="overMedia"
        size="small"
        icon={Eye}
        label={views ? `Viewed by ${views.length}` : 'Viewed by'}
        onPress={() => showList(true)}
      />
      <IconButton
        icon={Trash2}
        label="Delete status"
        variant="overMedia"
        size={44}
        onPress={askToDelete}
      />
      <Sheet fill visible={isListOpen} title="Viewed by" onClose={() => showList(false)}>
        <ViewedByList views={views} />
      </Sheet>
    </View>
  );
}
