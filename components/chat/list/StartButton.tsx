import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { Fab, Sheet, SheetAction } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function StartButton() {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Fab icon={MessageCirclePlus} label="Start a chat" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Start a chat" onClose={() => setIsOpen(false)}>
        <SheetAction
          icon={MessageCircle}
          label="New chat"
          onPress={() => navigation.navigate('NewChat')}
        />
        <SheetAction
          icon={UsersRound}
          label="New group"
          onPress={() => navigation.navigate('NewGroup')}
        />
      </Sheet>
    </>
  );
}
