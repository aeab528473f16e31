import Dices from 'lucide-react-native/icons/dices';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { Button, IconDisc, Sheet, Text } from '@/components/ui';

const RULES = [
  {
    icon: House,
    text: 'Take your four tokens round the board and home. Home needs an exact roll.',
  },
  {
    icon: Dices,
    text: 'A 6 brings a token out and gives another roll. A third 6 in a row ends your turn.',
  },
  {
    icon: Star,
    text: "Land on an opponent's token to send it back. Stars and coloured squares are safe.",
  },
  {
    icon: Handshake,
    text: "In Team Up, partners sit opposite, can't capture each other, and win with all eight home.",
  },
  {
    icon: Heart,
    text: 'You have 30 seconds to roll and move. Each missed turn costs one of your three hearts.',
  },
  {
    icon: ShieldCheck,
    text: 'Nobody can steer the dice. When the game ends, your phone can check every roll.',
  },
];

export function RulesSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  return (
    <Sheet visible={visible} title="How to play" onClose={onClose}>
      <View className="gap-3.5 py-2">
        {RULES.map(({ icon, text }) => (
          <View key={text} className="flex-row items-center gap-3">
            <IconDisc icon={icon} />
            <Text variant="note" className="flex-1">
              {text}
            </Text>
          </View>
        ))}
        <Button label="Got it" variant="soft" onPress={onClose} />
      </View>
    </Sheet>
  );
}
