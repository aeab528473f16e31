import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { View } from 'react-native';
import type { MessageState } from '@/domain/chat/message';
import { useColors } from '@/hooks/useColors';

const looks = {
  queued: { glyph: 'time-outline', tone: 'muted', label: 'Waiting to send' },
  failed: { glyph: 'alert-circle', tone: 'danger', label: 'Failed' },
  sent: { glyph: 'checkmark-sharp', tone: 'muted', label: 'Sent' },
  delivered: { glyph: 'checkmark-done-sharp', tone: 'muted', label: 'Delivered' },
  read: { glyph: 'checkmark-done-sharp', tone: 'read', label: 'Read' },
} as const;

export function Ticks({ state }: { state: MessageState }) {
  const colors = useColors();
  const { glyph, tone, label } = looks[state];
  return (
    <View accessible role="img" aria-label={label} className="h-4 w-4 items-center justify-center">
      <Ionicons name={glyph} size={16} color={colors[tone]} />
    </View>
  );
}

/** Loads the glyphs ahead of need, so that a first tick is drawn with its message. */
export function useTickFont() {
  useFonts(Ionicons.font);
}
