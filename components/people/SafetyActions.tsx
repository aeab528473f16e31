import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { View } from 'react-native';
import { SheetAction, useConfirm } from '@/components/ui';
import type { Person } from '@/domain/people/person';
import { usePersonAction } from '@/hooks/people/usePersonAction';
import { useRelation } from '@/hooks/people/useRelation';

export function SafetyActions({ person, onReport }: { person: Person; onReport: () => void }) {
  const { uid, displayName } = person;
  const { kind } = useRelation(uid);
  const confirm = useConfirm();
  const remove = usePersonAction('remove', uid);
  const block = usePersonAction('block', uid);

  async function askToRemove() {
    const isSure = await confirm({
      title: `Remove ${displayName}?`,
      message: "Your chat stays, but you can't message or call each other until you connect again.",
      confirmLabel: 'Remove',
      danger: true,
    });
    if (isSure) remove.run();
  }

  async function askToBlock() {
    const isSure = await confirm({
      title: `Block ${displayName}?`,
      message:
        "They won't be able to find, message or call you, or see your statuses. They aren't told.",
      confirmLabel: 'Block',
      danger: true,
    });
    if (isSure) block.run();
  }

  return (
    <View className="border-t border-line pt-2">
      {kind === 'connected' && (
        <SheetAction
          icon={UserRoundMinus}
          label="Remove connection"
          disabled={remove.isDisabled}
          onPress={askToRemove}
        />
      )}
      {kind !== 'blocked' && (
        <SheetAction
          danger
          icon={Ban}
          label="Block"
          disabled={block.isDisabled}
          onPress={askToBlock}
        />
      )}
      <SheetAction danger icon={Flag} label="Report" onPress={onReport} />
    </View>
  );
}
