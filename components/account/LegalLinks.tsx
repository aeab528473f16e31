import { View } from 'react-native';
import { useOperatorLinks } from '@/hooks/account/useOperatorLinks';
import { Button, Text } from '../ui';

const link = { role: 'link', variant: 'plain', size: 'small' } as const;

export function LegalLinks() {
  const open = useOperatorLinks();
  return (
    <View>
      <Text variant="caption" tone="muted" className="text-center">
        By creating an account, you accept these:
      </Text>
      <View className="flex-row flex-wrap justify-center">
        <Button {...link} label="Terms of use" onPress={() => open('terms')} />
        <Button {...link} label="Privacy policy" onPress={() => open('privacy')} />
      </View>
    </View>
  );
}
