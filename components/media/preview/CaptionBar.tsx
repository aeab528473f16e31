import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { View } from 'react-native';
import { Counter, IconButton, Input } from '@/components/ui';
import { fitsLength } from '@/domain/text';

interface Props {
  caption: string;
  limit: number;
  onChange: (caption: string) => void;
  onSend: () => void;
}

export function CaptionBar({ caption, limit, onChange, onSend }: Props) {
  const fits = fitsLength(caption, limit);
  return (
    <View className="items-end gap-1 p-3">
      {!fits && <Counter text={caption} limit={limit} />}
      <View className="w-full flex-row items-end gap-2">
        <Input
          multiline
          aria-label="Caption"
          placeholder="Add a caption"
          value={caption}
          onChangeText={onChange}
          className="max-h-32 min-h-12 flex-1 rounded-bubble border border-line bg-card px-4 py-3 web:[field-sizing:content]"
        />
        <IconButton
          icon={SendHorizontal}
          label="Send"
          variant="primary"
          size={48}
          disabled={!fits}
          onPress={onSend}
        />
      </View>
    </View>
  );
}
