import { LinearGradient } from 'expo-linear-gradient';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { IconButton, Text, Touchable } from '@/components/ui';
import type { Place } from '@/domain/status/playlist';
import { MINUTE } from '@/domain/time';
import { usePerson } from '@/hooks/people/usePerson';
import { useStatusContent } from '@/hooks/status/useStatusContent';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useColors } from '@/hooks/useColors';
import { useServerTime } from '@/hooks/useServerTime';
import { formatTimeAgo } from '@/utils/dates';

interface Props extends PropsWithChildren {
  place: Place;
  isStopped: boolean;
  onStop: (isStopped: boolean) => void;
}

export function ViewerHeader({ place, isStopped, onStop, children }: Props) {
  const navigation = useAppNavigation();
  const { media } = useColors();
  const { top } = useSafeAreaInsets();
  const { uid, displayName } = usePerson(place.ownerId);
  const { content } = useStatusContent(place.id);
  const now = useServerTime(MINUTE);
  useAnnouncement(content && `${displayName}, ${content.kind}. ${content.text}`);

  return (
    <LinearGradient
      colors={[`${media}99`, `${media}66`, `${media}00`]}
      locations={[0, 0.65, 1]}
      style={{ position: 'absolute', width: '100%', paddingTop: top, paddingBottom: 20 }}
    >
      {children}
      <View className="flex-row items-center pl-3 pr-1 pt-2">
        <Touchable
          className="min-h-11 flex-1 flex-row items-center gap-2.5"
          onPress={() => navigation.navigate('Profile', { uid })}
        >
          <PersonAvatar uid={uid} size={42} />
          <View className="flex-1">
            <Text variant="strong" tone="onMedia" numberOfLines={1} className="text-left">
              {displayName}
            </Text>
            <Text variant="micro" tone="onMedia" className="text-left">
              {formatTimeAgo(place.createdAt, now)}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon={isStopped ? Play : Pause}
          label={isStopped ? 'Play' : 'Pause'}
          tone="onMedia"
          onPress={() => onStop(!isStopped)}
        />
        <IconButton
          icon={X}
          label="Close"
          tone="onMedia"
          size={48}
          onPress={() => navigation.goBack()}
        />
      </View>
    </LinearGradient>
  );
}
