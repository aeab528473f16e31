import KeyRound from 'lucide-react-native/icons/key-round';
import { object, ref } from 'yup';
import { fields } from '@/components/account/fields';
import { Intro } from '@/components/account/Intro';
import { Submit } from '@/components/account/Submit';
import { FormField, FormScreen, ScreenHeader } from '@/components/ui';
import { currentPasswordSchema, newPasswordSchema } from '@/domain/account/credentials';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useBackToSettings } from '@/hooks/account/useBackToSettings';
import { useClient } from '@/hooks/useClient';

const schema = object({
  password: currentPasswordSchema,
  newPassword: newPasswordSchema.notOneOf([ref('password')], 'Choose a different password.'),
});

export function ChangePasswordScreen() {
  const { account } = useClient();
  const { field, submit, isBusy, error } = useAccountForm({
    schema,
    initial: { password: '', newPassword: '' },
    run: ({ password, newPassword }) => account.changePassword(password, newPassword),
    onDone: useBackToSettings('Your password is changed.'),
  });

  return (
    <FormScreen header={<ScreenHeader title="Change password" />}>
      <Intro icon={KeyRound} title="Choose a new password">
        You stay signed in here, and sign in again on other devices.
      </Intro>
      <FormField
        {...fields.password}
        {...field('password', 'newPassword')}
        label="Current password"
        hint="Forgot it? Sign out, then choose Forgot password."
      />
      <FormField {...fields.newPassword} {...field('newPassword')} />
      <Submit label="Save" busy={isBusy} error={error} onPress={submit} />
    </FormScreen>
  );
}
