import { object } from 'yup';
import { CodeField } from '@/components/account/CodeField';
import { ContactText } from '@/components/account/ContactText';
import { fields } from '@/components/account/fields';
import { Intro } from '@/components/account/Intro';
import { ResendButton } from '@/components/account/ResendButton';
import { Submit } from '@/components/account/Submit';
import { whereToLook } from '@/components/account/whereToLook';
import { FormField, FormScreen, ScreenHeader } from '@/components/ui';
import { codeSchema, newPasswordSchema } from '@/domain/account/credentials';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useClient } from '@/hooks/useClient';
import type { SignedOutScreenProps } from '@/types/routes/account';

const schema = object({ code: codeSchema, password: newPasswordSchema });

export function NewPasswordScreen({ route }: SignedOutScreenProps<'NewPassword'>) {
  const { contact } = route.params;
  const { account } = useClient();
  const { field, submit, isBusy, error } = useAccountForm({
    schema,
    initial: { code: '', password: '' },
    run: (values) => account.resetPassword({ ...values, contact }),
  });

  return (
    <FormScreen header={<ScreenHeader title="Reset password" />}>
      <Intro {...whereToLook(contact)}>
        If <ContactText contact={contact} /> has an account, we sent it a code. A reset signs you
        out on every other device.
      </Intro>
      <CodeField {...field('code', 'password')} />
      <FormField {...fields.newPassword} {...field('password')} />
      <Submit label="Reset password" busy={isBusy} error={error} onPress={submit} />
      <ResendButton resend={() => account.sendResetCode(contact)} />
    </FormScreen>
  );
}
