import AtSign from 'lucide-react-native/icons/at-sign';
import { fields } from '@/components/account/fields';
import { Intro } from '@/components/account/Intro';
import { Submit } from '@/components/account/Submit';
import { FormField, FormScreen, ScreenHeader } from '@/components/ui';
import { signInSchema } from '@/domain/account/credentials';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useBackToSettings } from '@/hooks/account/useBackToSettings';
import { useClient } from '@/hooks/useClient';
import { phoneRegion } from '@/services/account/region';

export function ChangeContactScreen() {
  const { account } = useClient();
  const { field, submit, isBusy, error } = useAccountForm({
    schema: signInSchema(phoneRegion()),
    initial: { contact: '', password: '' },
    run: account.changeContact,
    onDone: useBackToSettings('Saved. Sign in with it from now on.'),
  });

  return (
    <FormScreen header={<ScreenHeader title="E-mail or phone" />}>
      <Intro icon={AtSign} title="Change what you sign in with">
        We send a code to the new one. You stay signed in here, and sign in again on other devices.
      </Intro>
      <FormField
        {...fields.contact}
        {...field('contact', 'password')}
        label="New e-mail or phone"
        autoComplete="email"
      />
      <FormField {...fields.password} {...field('password')} />
      <Submit label="Send code" busy={isBusy} error={error} onPress={submit} />
    </FormScreen>
  );
}
