import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { handleOf, type Person } from '@/domain/people/person';
import { useColors } from '@/hooks/useColors';
import { Text } from '../ui';
import { ProfilePhoto } from './ProfilePhoto';

/** The member's photo rises over the banner's edge like the sun of the logo. */
export function OwnProfile({ me }: { me: Person }) {
  const colors = useColors();
  return (
    <View className="items-center">
      <View className="h-40 w-full items-center overflow-hidden rounded-sheet">
        <LinearGradient colors={[colors.primary, colors.glow]} style={StyleSheet.absoluteFill} />
        <View className="absolute top-4 h-72 w-72 rounded-full bg-on-primary/10" />
        <View className="absolute top-14 h-52 w-52 rounded-full bg-on-primary/10" />
      </View>
      <View className="-mt-[68px]">
        <ProfilePhoto uid={me.uid} hasPhoto={Boolean(me.avatarUrl)} />
      </View>
      <Text variant="title" className="w-full pt-2 text-center">
        {me.displayName}
      </Text>
      <Text tone="muted" className="w-full text-center">
        {handleOf(me)}
      </Text>
    </View>
  );
}
