import { useEffect } from 'react';
import { View } from 'react-native';
import { AttachButton } from '@/components/status/composer/AttachButton';
import { MediaDraft } from '@/components/status/composer/MediaDraft';
import { TextDraft } from '@/components/status/composer/TextDraft';
import { Button, Counter, InlineError, ProgressBar, Screen, ScreenHeader } from '@/components/ui';
import { MAX_STATUS_LENGTH } from '@/domain/status/status';
import { useStatusComposer } from '@/hooks/status/useStatusComposer';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/types/routes';

export function StatusComposerScreen({ navigation }: ScreenProps<'StatusComposer'>) {
  const composer = useStatusComposer();
  const { text, file, progress, error, isEmpty, isPosting, isPosted, post } = composer;

  useDiscardGuard(!isEmpty && !isPosted, 'Discard this status?');
  useEffect(() => {
    if (isPosted) navigation.goBack();
  }, [isPosted, navigation]);

  return (
    <Screen avoidKeyboard>
      <ScreenHeader
        close
        title="New status"
        actions={
          <Button
            size="small"
            label="Post"
            busy={isPosting}
            disabled={isEmpty}
            className="mr-2"
            onPress={post}
          />
        }
      />
      <View className="flex-1 gap-2 px-4 py-3">
        {isPosting && file && <ProgressBar label="Posting" value={progress} />}
        <InlineError message={error} />
        {file ? <MediaDraft file={file} composer={composer} /> : <TextDraft composer={composer} />}
        <View className="flex-row items-center justify-between gap-3">
          <AttachButton composer={composer} />
          <Counter text={text} limit={MAX_STATUS_LENGTH} />
        </View>
      </View>
    </Screen>
  );
}
