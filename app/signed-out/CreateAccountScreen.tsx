import { Backdrop } from '@/components/account/Backdrop';
import { fields } from '@/components/account/fields';
import { LegalLinks } from '@/components/account/LegalLinks';
import { Submit } from '@/components/account/Submit';
import { FormField, FormScreen, ScreenHeader } from '@/components/ui';
import { signUpSchema } from '@/domain/account/credentials';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useClient } from '@/hooks/useClient';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { phoneRegion } from '@/services/account/region';
import type { SignedOutScreenProps } from '@/types/routes/account';

export function CreateAccountScreen({ route }: SignedOutScreenProps<'CreateAccount'>) {
  const { account } = useClient();
  const { field, submit, isBusy, isDirty, error } = useAccountForm({
    schema: signUpSchema(phoneRegion()),
    initial: { displayName: '', username: '', contact: route.params.contact, password: '' },
    run: account.signUp,
  });
  useDiscardGuard(isDirty, 'Discard your new account?');

  return (
    <FormScreen backdrop={<Backdrop />} header={<ScreenHeader title="Create account" />}>
      <FormField {...fields.displayName} {...field('displayName', 'username')} />
      <FormField {...fields.username} {...field('username', 'contact')} />
      <FormField
        {...fields.contact}
        {...field('contact', 'password')}
        hint="We send a code to it. Other members never see it."
      />
      <FormField {...fields.newPassword} {...field('password')} label="Password" />
      <Submit label="Continue" busy={isBusy} error={error} onPress={submit} />
      <LegalLinks />
    </FormScreen>
  );
}
