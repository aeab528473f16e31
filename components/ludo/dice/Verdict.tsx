import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { Card, Icon, IconDisc, Text } from '@/components/ui';
import type { Audit } from '@/domain/ludo/audit';

const passed = (text: string) => ({ text, icon: CircleCheck, tone: 'success' as const });
const failed = (text: string) => ({ text, icon: CircleX, tone: 'danger' as const });
const skipped = (text: string) => ({ text, icon: CircleMinus, tone: 'muted' as const });

function saltFinding({ isSaltKept }: Audit) {
  if (isSaltKept === null) {
    return skipped(
      "This phone has no note from before the game, so it takes the seal on the server's word.",
    );
  }
  return isSaltKept
    ? passed("Your phone's random value went into every roll.")
    : failed("Your phone's random value was left out.");
}

function findingsOf(audit: Audit) {
  const [wrong] = audit.wrongRolls;
  return [
    audit.isSeedKept
      ? passed('The seed is the one that was sealed before anyone joined.')
      : failed('The seed is not the one that was sealed.'),
    saltFinding(audit),
    wrong
      ? failed(`Roll ${wrong.number} was a ${wrong.value}, but the seed gives a ${wrong.expected}.`)
      : passed(`Every roll follows from the seed: ${audit.rolls.length} of ${audit.rolls.length}.`),
    audit.isLogWhole
      ? passed('Replaying the moves gives the same result.')
      : failed('Replaying the moves does not give this result.'),
  ];
}

export function Verdict({ audit }: { audit: Audit }) {
  const { isFair } = audit;
  return (
    <Card className="gap-3">
      <View className="items-center gap-2 pb-1">
        <IconDisc
          icon={isFair ? ShieldCheck : ShieldAlert}
          tone={isFair ? 'success' : 'danger'}
          size={64}
        />
        <Text role="heading" aria-level={2} variant="title" className="text-center">
          {isFair ? 'The dice were fair' : "The dice don't check out"}
        </Text>
        <Text variant="note" tone="muted" className="text-center">
          Your phone has just worked out every roll again.
        </Text>
      </View>
      {findingsOf(audit).map(({ text, icon, tone }) => (
        <View key={text} className="flex-row gap-2.5">
          <Icon icon={icon} tone={tone} size={20} />
          <Text variant="note" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}
