import { object } from 'yup';
import { CODE_LENGTH, codeSchema } from '@/domain/account/credentials';
import type { CodePrompt } from '@/hooks/account/codePrompt';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { CodeField } from './CodeField';
import { ContactText } from './ContactText';
import { Intro } from './Intro';
import { ResendButton } from './ResendButton';
import { Submit } from './Submit';
import { whereToLook } from './whereToLook';

export function CodeForm({ prompt }: { prompt: CodePrompt }) {
  const navigation = useAppNavigation();
  const { field, submit, isBusy, error } = useAccountForm({
    schema: object({ code: codeSchema }),
    initial: { code: '' },
    run: ({ code }) => prompt.submit(code),
    onDone: prompt.onDone,
    placeError(failure) {
      const isHandedBack = prompt.handBack(failure);
      if (isHandedBack) navigation.goBack();
      return isHandedBack;
    },
  });

  return (
    <>
      <Intro {...whereToLook(prompt.contact)}>
        We sent a {CODE_LENGTH}-digit code to <ContactText contact={prompt.contact} />.
      </Intro>
      <CodeField {...field('code')} />
      <Submit label="Verify" busy={isBusy} error={error} onPress={submit} />
      <ResendButton resend={prompt.resend} />
    </>
  );
}
