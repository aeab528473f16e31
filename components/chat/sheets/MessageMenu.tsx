import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Forward from 'lucide-react-native/icons/forward';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { SheetAction } from '@/components/ui';
import type { Message } from '@/domain/chat/message';
import { useMessageActions } from '@/hooks/chat/useMessageActions';
import { QuoteLines } from '../QuoteLines';
import { QuickReactions } from './QuickReactions';

const rows = [
  { name: 'retry', icon: RotateCw, label: 'Retry' },
  { name: 'reply', icon: Reply, label: 'Reply' },
  { name: 'copy', icon: Copy, label: 'Copy' },
  { name: 'edit', icon: Pencil, label: 'Edit' },
  { name: 'forward', icon: Forward, label: 'Forward' },
  { name: 'info', icon: Info, label: 'Message info' },
  { name: 'report', icon: Flag, label: 'Report', danger: true },
  { name: 'discard', icon: Trash, label: 'Delete', danger: true },
  { name: 'deleteForMe', icon: Trash, label: 'Delete for me', danger: true },
  { name: 'deleteForEveryone', icon: Trash, label: 'Delete for everyone', danger: true },
] as const;

export function MessageMenu({ message }: { message: Message }) {
  const actions = useMessageActions(message);
  return (
    <>
      <View className="pb-3">
        <QuoteLines quote={message} />
      </View>
      {actions.reply && <QuickReactions message={message} />}
      {rows.map(
        ({ name, ...row }) =>
          actions[name] && <SheetAction key={name} {...row} onPress={actions[name]} />,
      )}
    </>
  );
}
