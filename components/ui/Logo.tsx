import { Image } from 'expo-image';
import logo from '@/assets/logo.svg';

/** A speech bubble that rises as the sun. */
export function Logo({ size = 96 }: { size?: number }) {
  return (
    <Image source={logo} accessibilityLabel="Morrow's logo" style={{ width: size, height: size }} />
  );
}
