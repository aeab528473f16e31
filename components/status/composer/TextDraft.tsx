import { View } from 'react-native';
import { Input } from '@/components/ui';
import type { StatusComposer } from '@/hooks/status/useStatusComposer';
import { useColors } from '@/hooks/useColors';
import { typeSizeFor } from '../typeSize';
import { ColorPicker } from './ColorPicker';

export function TextDraft({ composer }: { composer: StatusComposer }) {
  const { text, setText, bgColor, setBgColor, isPosting } = composer;
  const colors = useColors();
  return (
    <>
      <View
        className="flex-1 overflow-hidden rounded-sheet"
        style={{ backgroundColor: colors[`canvas${bgColor}`] }}
      >
        <Input
          multiline
          aria-label="Status text"
          placeholder="What's new?"
          value={text}
          readOnly={isPosting}
          cursorColor={colors.onPrimary}
          selectionColor={`${colors.onPrimary}88`}
          className="flex-1 px-5 py-8 text-center font-bold text-on-primary placeholder:text-on-primary/70"
          style={{ fontSize: typeSizeFor(text) }}
          onChangeText={setText}
        />
      </View>
      <ColorPicker value={bgColor} onChange={setBgColor} />
    </>
  );
}
