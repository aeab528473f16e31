import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { Keyboard, View } from 'react-native';
import { IconButton, Input } from '@/components/ui';
import { useStatusContent } from '@/hooks/status/useStatusContent';
import type { StatusReply } from '@/hooks/status/useStatusReply';

interface Props {
  id: string;
  reply: StatusReply;
  onEngage: (isEngaged: boolean) => void;
}

export function ReplyBar({ id, reply, onEngage }: Props) {
  const { content } = useStatusContent(id);

  function send() {
    if (content) reply.send({ id, kind: content.kind });
    Keyboard.dismiss();
  }

  return (
    <View className="flex-row items-center gap-2">
      <Input
        aria-label="Reply"
        placeholder="Reply"
        enterKeyHint="send"
        value={reply.text}
        className="min-h-12 flex-1 rounded-full border border-on-media/40 bg-media/60 px-5 py-2 text-on-media placeholder:text-on-media-muted"
        onChangeText={reply.setText}
        onFocus={() => onEngage(true)}
        onBlur={() => onEngage(false)}
        onSubmitEditing={send}
      />
      {reply.hasDraft && (
        <IconButton
          icon={SendHorizontal}
          label="Send reply"
          variant="primary"
          size={44}
          disabled={!content}
          onPress={send}
        />
      )}
    </View>
  );
}
