import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { object } from 'yup';
import { currentPasswordSchema } from '@/domain/account/credentials';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useBackToSettings } from '@/hooks/account/useBackToSettings';
import { useClient } from '@/hooks/useClient';
import { FormField } from '../ui';
import { ContactText } from './ContactText';
import { fields } from './fields';
import { Intro } from './Intro';
import { Submit } from './Submit';

export function TurnOffTwoStep({ contact }: { contact: string }) {
  const { account } = useClient();
  const { field, submit, isBusy, error } = useAccountForm({
    schema: object({ password: currentPasswordSchema }),
    initial: { password: '' },
    run: ({ password }) => account.turnOffTwoStep(password),
    onDone: useBackToSettings('Two-step sign-in is off.'),
  });

  return (
    <>
      <Intro icon={ShieldCheck} tone="success" title="Your second lock is on">
        Each sign-in takes a code sent to <ContactText contact={contact} />. To turn that off, enter
        your password.
      </Intro>
      <FormField {...fields.password} {...field('password')} />
      <Submit label="Turn off" variant="dangerSoft" busy={isBusy} error={error} onPress={submit} />
    </>
  );
}
