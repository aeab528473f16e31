import { useRef } from 'react';
import { Pressable, type TextInput } from 'react-native';
import { Input } from '@/components/ui';
import type { StatusComposer } from '@/hooks/status/useStatusComposer';
import { useColors } from '@/hooks/useColors';
import { typeSizeFor } from '../typeSize';
import { ColorPicker } from './ColorPicker';

export function TextDraft({ composer }: { composer: StatusComposer }) {
  const { text, setText, bgColor, setBgColor, isPosting } = composer;
  const field = useRef<TextInput>(null);
  const colors = useColors();
  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => field.current?.focus()}
        className="flex-1 justify-center overflow-hidden rounded-sheet"
        style={{ backgroundColor: colors[`canvas${bgColor}`] }}
      >
        <Input
          ref={field}
          multiline
          aria-label="Status text"
          placeholder="What's new?"
          value={text}
          readOnly={isPosting}
          cursorColor={colors.onPrimary}
          selectionColor={`${colors.onPrimary}88`}
          className="max-h-full p-5 text-center font-bold text-on-primary placeholder:text-on-primary/70 web:[field-sizing:content]"
          style={{ fontSize: typeSizeFor(text) }}
          onChangeText={setText}
        />
      </Pressable>
      <ColorPicker value={bgColor} onChange={setBgColor} />
    </>
  );
}
