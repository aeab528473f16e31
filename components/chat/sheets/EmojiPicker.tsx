import { EmojiKeyboard } from 'rn-emoji-keyboard';
import type { Message } from '@/domain/chat/message';
import { useReaction } from '@/hooks/chat/useReaction';
import { useColors } from '@/hooks/useColors';

export function EmojiPicker({ message }: { message: Message }) {
  const { choose } = useReaction(message);
  const { card, sunken, tint, line, ink, muted, accent } = useColors();

  return (
    <EmojiKeyboard
      enableSearchBar
      disableSafeArea
      categoryPosition="bottom"
      theme={{
        container: card,
        header: muted,
        skinTonesContainer: sunken,
        category: { icon: muted, iconActive: accent, container: card, containerActive: tint },
        search: { background: card, text: ink, placeholder: muted, icon: muted },
      }}
      styles={{
        container: { borderRadius: 0, shadowOpacity: 0, elevation: 0 },
        category: { container: { borderTopColor: line } },
        searchBar: {
          container: { marginTop: 0, borderColor: line },
          text: { minHeight: 46, fontSize: 16 },
        },
      }}
      onEmojiSelected={({ emoji }) => choose(emoji)}
    />
  );
}
