import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });

/** Sets its children in the middle of a picture, and lets touches beside them through. */
export function Centred({ children }: PropsWithChildren) {
  return (
    <View className="absolute inset-0 items-center justify-center" style={styles.layer}>
      {children}
    </View>
  );
}
