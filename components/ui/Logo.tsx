import { Image } from 'expo-image';

/** A speech bubble that rises as the sun. */
export function Logo({ size = 96 }: { size?: number }) {
  return (
    <Image
      source={require('../../assets/logo.svg')}
      accessibilityLabel="Morrow's logo"
      style={{ width: size, height: size }}
    />
  );
}
