import { Image } from 'expo-image';
import { cssInterop, remapProps } from 'nativewind';
import Animated from 'react-native-reanimated';

cssInterop(Image, { className: 'style' });

// Not cssInterop: on a phone it merges all styles into one object, and Reanimated then takes
// that for an animated style and drops the static part.
remapProps(Animated.View, { className: 'style' });
