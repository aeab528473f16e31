import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { fields } from '@/components/account/fields';
import { Intro } from '@/components/account/Intro';
import { ResetLinkSent } from '@/components/account/ResetLinkSent';
import { Submit } from '@/components/account/Submit';
import { FormField, FormScreen, ScreenHeader } from '@/components/ui';
import { kindOfContact } from '@/domain/account/contact';
import { signInSchema } from '@/domain/account/credentials';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useClient } from '@/hooks/useClient';
import { phoneRegion } from '@/services/account/region';
import type { SignedOutScreenProps } from '@/types/routes/account';

export function ForgotPasswordScreen({
  navigation,
  route,
}: SignedOutScreenProps<'ForgotPassword'>) {
  const { account } = useClient();
  const [linkSentTo, setLinkSentTo] = useState<string>();

  async function sendCode(contact: string) {
    await account.sendResetCode(contact);
    navigation.navigate('NewPassword', { contact });
  }

  const { field, submit, isBusy, error } = useAccountForm({
    schema: signInSchema(phoneRegion()).pick(['contact']),
    initial: route.params,
    async run({ contact }) {
      if (kindOfContact(contact) === 'phone') return sendCode(contact);
      await account.sendResetLink(contact);
      setLinkSentTo(contact);
    },
  });

  return (
    <FormScreen header={<ScreenHeader title="Forgot password" />}>
      {linkSentTo ? (
        <ResetLinkSent contact={linkSentTo} sendCode={sendCode} onDone={navigation.goBack} />
      ) : (
        <>
          <Intro icon={KeyRound} title="Get back in">
            Enter what you sign in with. We send a link to an e-mail address, or a code to a phone.
          </Intro>
          <FormField {...fields.contact} {...field('contact')} />
          <Submit label="Continue" busy={isBusy} error={error} onPress={submit} />
        </>
      )}
    </FormScreen>
  );
}
