import { View } from 'react-native';
import { Backdrop } from '@/components/account/Backdrop';
import { DepartureBanner } from '@/components/account/DepartureBanner';
import { fields } from '@/components/account/fields';
import { Submit } from '@/components/account/Submit';
import { Button, FormField, FormScreen, Logo, Text } from '@/components/ui';
import { signInSchema } from '@/domain/account/credentials';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useClient } from '@/hooks/useClient';
import { phoneRegion } from '@/services/account/region';
import type { SignedOutScreenProps } from '@/types/routes/account';

export function WelcomeScreen({ navigation }: SignedOutScreenProps<'Welcome'>) {
  const { account } = useClient();
  const { field, submit, getValues, isBusy, error } = useAccountForm({
    schema: signInSchema(phoneRegion()),
    initial: { contact: '', password: '' },
    run: account.signIn,
  });
  const goTo = (screen: 'CreateAccount' | 'ForgotPassword') =>
    navigation.navigate(screen, { contact: getValues('contact') });

  return (
    <FormScreen backdrop={<Backdrop />} contentClassName="justify-center px-6">
      <View className="items-center gap-1 pb-4">
        <Logo />
        <Text role="heading" variant="display" className="pt-3">
          Morrow
        </Text>
        <Text tone="muted" className="text-center">
          Friends, today and tomorrow.
        </Text>
      </View>
      <DepartureBanner />
      <FormField {...fields.contact} {...field('contact', 'password')} />
      <View>
        <FormField {...fields.password} {...field('password')} />
        <Button
          label="Forgot password"
          variant="plain"
          size="small"
          className="-mb-2 self-end px-1"
          onPress={() => goTo('ForgotPassword')}
        />
      </View>
      <Submit label="Sign in" busy={isBusy} error={error} onPress={submit} />
      <Button label="Create account" variant="soft" onPress={() => goTo('CreateAccount')} />
    </FormScreen>
  );
}
