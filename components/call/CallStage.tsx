import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '@/components/ui';
import { useColors } from '@/hooks/useColors';

interface Props extends PropsWithChildren {
  /** Fills the screen behind the rest. */
  picture?: ReactNode;
  footer: ReactNode;
}

export function CallStage({ picture, footer, children }: Props) {
  const { call } = useColors();
  const shade = `${call}B3`;
  const clear = `${call}00`;

  return (
    <View className="flex-1 bg-call">
      {picture ? (
        <View className="absolute inset-0">
          {picture}
          <LinearGradient
            colors={[shade, clear]}
            locations={[0.3, 1]}
            style={styles.behindHeading}
          />
          <LinearGradient
            colors={[clear, shade]}
            locations={[0, 0.45]}
            style={styles.behindFooter}
          />
        </View>
      ) : null}
      <Screen className="bg-transparent">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow px-4 pt-3">
          {children}
        </ScrollView>
        <View className="gap-3 px-4 pb-5 pt-2">{footer}</View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  behindHeading: { position: 'absolute', top: 0, width: '100%', height: 220 },
  behindFooter: { position: 'absolute', bottom: 0, width: '100%', height: 320 },
});
