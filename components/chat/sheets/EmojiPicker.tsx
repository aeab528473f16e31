import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit/array/chunk';
import SearchX from 'lucide-react-native/icons/search-x';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Chip, EmptyState, SearchField } from '@/components/ui';
import type { Message } from '@/domain/chat/message';
import { useEmojiChoices } from '@/hooks/chat/useEmojiChoices';
import { useReaction } from '@/hooks/chat/useReaction';
import { EmojiButton } from './EmojiButton';

const CELL_WIDTH = 52;

/** Only the library's data is used: its own keyboard has small, unnamed buttons, and needs 370 points. */
export function EmojiPicker({ message }: { message: Message }) {
  const { choose } = useReaction(message);
  const { query, setQuery, listKey, emojis, categories, toneSample, nextTone } = useEmojiChoices();
  const { width } = useWindowDimensions();
  const columns = Math.floor(width / CELL_WIDTH);

  return (
    <>
      <View className="flex-row items-center gap-2 px-4">
        <SearchField
          label="Search emoji"
          value={query}
          onChangeText={setQuery}
          className="flex-1"
        />
        <EmojiButton
          emoji={toneSample}
          label={`Change the skin tone from ${toneSample}`}
          className="bg-sunken"
          onPress={nextTone}
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Category"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="shrink-0 grow-0"
        contentContainerClassName="gap-2 px-4 py-3"
      >
        {categories.map((category) => (
          <Chip key={category.label} {...category} />
        ))}
      </ScrollView>
      <FlashList
        key={listKey}
        // The list measures each of its items, so it is given lines and not a hundred cells.
        data={chunk(emojis, columns)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 12 }}
        ListEmptyComponent={<EmptyState icon={SearchX} title="No emoji has that name." />}
        renderItem={({ item: line }) => (
          <View
            className="flex-row justify-around py-0.5"
            style={{ width: `${(100 * line.length) / columns}%` }}
          >
            {line.map(({ emoji, name }, column) => (
              <EmojiButton key={column} emoji={emoji} label={name} onPress={() => choose(emoji)} />
            ))}
          </View>
        )}
      />
    </>
  );
}
