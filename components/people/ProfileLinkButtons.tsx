import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import { Button, InlineError } from '@/components/ui';
import { describeError } from '@/domain/refusal';
import { useProfileLink } from '@/hooks/people/useProfileLink';

export function ProfileLinkButtons() {
  const { share, copy } = useProfileLink();
  const error = share.error ?? copy.error;
  return (
    <View className="gap-2">
      <Button label="Share link" icon={Share2} onPress={() => share.mutate()} />
      <Button
        variant="soft"
        label={copy.data ? 'Link copied' : 'Copy link'}
        icon={copy.data ? Check : Copy}
        onPress={() => copy.mutate()}
      />
      <InlineError message={error && describeError(error)} />
    </View>
  );
}
