import { useEffect } from 'react';
import { CodeForm } from '@/components/account/CodeForm';
import { FormScreen, ScreenHeader } from '@/components/ui';
import { codePrompt } from '@/hooks/account/codePrompt';
import { useObservable } from '@/hooks/useObservable';

/** Serves signed-in members too, wherever a change to the account takes a code. */
export function CodeScreen() {
  const prompt = useObservable(codePrompt);
  useEffect(() => () => codePrompt.set(null), []);

  return (
    <FormScreen header={<ScreenHeader title="Enter the code" />}>
      {prompt && <CodeForm prompt={prompt} />}
    </FormScreen>
  );
}
