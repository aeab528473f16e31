import Check from 'lucide-react-native/icons/check';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useEffect, useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { VoiceRecorder } from '@/components/media/VoiceRecorder';
import { Counter, Deferred, IconButton, InlineError, Input } from '@/components/ui';
import { MAX_MESSAGE_LENGTH } from '@/domain/chat/limits';
import { isBlank } from '@/domain/text';
import { useComposer } from '@/hooks/chat/useComposer';
import { AttachButton } from './AttachButton';
import { IntentBar } from './IntentBar';

export function Composer() {
  const { text, intent, isEditing, isSaving, error, change, submit, sendFiles } = useComposer();
  const input = useRef<TextInput>(null);
  const [hasVoiceNote, setHasVoiceNote] = useState(false);

  useEffect(() => {
    if (intent) input.current?.focus();
  }, [intent]);

  return (
    <View className="mx-3 mb-2 mt-1 overflow-hidden rounded-[27px] border border-line bg-card">
      {intent && <IntentBar intent={intent} />}
      <InlineError message={error} className="px-4 pt-3" />
      {text.length > MAX_MESSAGE_LENGTH * 0.9 && (
        <View className="items-end px-5 pt-2">
          <Counter text={text} limit={MAX_MESSAGE_LENGTH} />
        </View>
      )}
      <View className="flex-row items-end p-1">
        <Deferred className="size-11">
          <AttachButton disabled={isEditing} onSend={sendFiles} />
        </Deferred>
        <Input
          ref={input}
          multiline
          aria-label="Message"
          placeholder="Message"
          value={text}
          className="max-h-36 min-h-11 flex-1 px-1 py-3 web:[field-sizing:content]"
          onChangeText={change}
        />
        <Deferred className="size-11">
          {(isEditing || !isBlank(text)) && !hasVoiceNote ? (
            <IconButton
              icon={isEditing ? Check : SendHorizontal}
              label={isEditing ? 'Save' : 'Send'}
              variant="primary"
              busy={isSaving}
              onPress={submit}
            />
          ) : (
            <VoiceRecorder onRecorded={(note) => sendFiles([note])} onHoldsNote={setHasVoiceNote} />
          )}
        </Deferred>
      </View>
    </View>
  );
}
