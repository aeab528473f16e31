import { useState } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StatusColor } from '@/domain/status/status';
import { useColors } from '@/hooks/useColors';
import { typeSizeFor } from '../typeSize';

/** Kept clear for the viewer's header, and for its footer. */
const BAR_ROOM = 88;

/** Words on a colour, shrunk as far as it takes for all of them to show. */
export function TextCanvas({ text, bgColor }: { text: string; bgColor: StatusColor }) {
  const backgroundColor = useColors()[`canvas${bgColor}`];
  const { top, bottom } = useSafeAreaInsets();
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(1);

  return (
    <View
      className="flex-1 px-6"
      style={{ backgroundColor, paddingTop: top + BAR_ROOM, paddingBottom: bottom + BAR_ROOM }}
    >
      <View
        className="flex-1 justify-center"
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      >
        <Text
          allowFontScaling={false}
          className="absolute inset-x-0 text-center font-bold text-on-primary"
          style={{
            fontSize: typeSizeFor(text),
            transform: [{ scale: needed > room ? room / needed : 1 }],
          }}
          onLayout={({ nativeEvent }) => setNeeded(nativeEvent.layout.height)}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}
