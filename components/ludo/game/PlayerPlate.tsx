import { range } from 'es-toolkit/math/range';
import Crown from 'lucide-react-native/icons/crown';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Icon, Text, Touchable } from '@/components/ui';
import { describePlayer, who, type Audience } from '@/domain/ludo/narration';
import { areOneSide, seatOf, timeoutsOf } from '@/domain/ludo/play';
import { MAX_TIMEOUTS } from '@/domain/ludo/rules';
import { lastRollFor, type Scene } from '@/features/ludo/scene';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useColors } from '@/hooks/useColors';
import { DieFace } from '../DieFace';
import { seatLooks } from '../seatLooks';
import { TokenShape } from '../TokenShape';

/** The plates are part of the board's picture, whose proportions are the clip's. */
const MAX_TYPE_SCALE = 1.15;

interface Props {
  uid: string;
  scene: Scene;
  audience: Audience;
}

export function PlayerPlate({ uid, scene, audience }: Props) {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { play } = scene;
  const seat = seatOf(play, uid);
  const look = seatLooks[seat];
  const hasLeft = play.leftIds.includes(uid);
  const hasWon = play.winnerIds.includes(uid);
  const isLit = play.state === 'active' ? play.turnOwnerId === uid : hasWon;
  const isPartner = uid !== audience.uid && areOneSide(play, uid, audience.uid);
  const hearts = MAX_TIMEOUTS - timeoutsOf(play, uid);
  const roll = lastRollFor(scene, uid);

  return (
    <Touchable
      aria-label={`${who(audience, uid)}, ${isPartner ? 'your partner, ' : ''}${look.name}. ${describePlayer(audience, play, uid)}`}
      className="h-11 flex-row items-center gap-2 rounded-full border-2 pl-1 pr-2.5"
      style={{
        borderColor: isLit ? colors[look.color] : colors.line,
        backgroundColor: isLit ? colors[look.soft] : colors.card,
      }}
      onPress={() => navigation.navigate('Profile', { uid })}
    >
      <View>
        <PersonAvatar uid={uid} size={32} />
        <View className="absolute -bottom-1 -right-1.5">
          <TokenShape seat={seat} size={17} />
        </View>
      </View>
      <View className="flex-1">
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TYPE_SCALE}
          className="text-left font-semibold leading-4"
        >
          {audience.nameOf(uid)}
        </Text>
        {hasLeft ? (
          <Text variant="micro" allowFontScaling={false} className="leading-3">
            Left
          </Text>
        ) : (
          <View className="flex-row items-center gap-1 pt-0.5">
            {range(MAX_TIMEOUTS).map((index) => (
              <Icon
                key={index}
                icon={Heart}
                size={10}
                tone={index < hearts ? 'glow' : 'muted'}
                filled={index < hearts}
              />
            ))}
            {isPartner && <Icon icon={Handshake} size={12} tone="accent" />}
          </View>
        )}
      </View>
      {hasWon && <Icon icon={Crown} tone="warning" filled size={20} />}
      {!hasWon && roll !== null && <DieFace seat={seat} value={roll} size={26} />}
    </Touchable>
  );
}
