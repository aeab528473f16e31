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
  const shade = `${call}D9`;
  const clear = `${call}00`;

  return (
    <View className="flex-1 bg-call">
      {picture ? (
        <View className="absolute inset-0">
          {picture}
          <LinearGradient
            colors={[shade, clear, clear, shade]}
            locations={[0.04, 0.28, 0.58, 0.88]}
            style={StyleSheet.absoluteFill}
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
