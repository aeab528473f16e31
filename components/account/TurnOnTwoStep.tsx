import Shield from 'lucide-react-native/icons/shield';
import { useAccountAction } from '@/hooks/account/useAccountAction';
import { useBackToSettings } from '@/hooks/account/useBackToSettings';
import { useClient } from '@/hooks/useClient';
import { Banner } from '../ui';
import { ContactText } from './ContactText';
import { Intro } from './Intro';
import { Submit } from './Submit';

export function TurnOnTwoStep({ contact }: { contact: string }) {
  const { account } = useClient();
  const { start, isBusy, error } = useAccountAction({
    run: account.turnOnTwoStep,
    onDone: useBackToSettings('Two-step sign-in is on.'),
  });

  return (
    <>
      <Intro icon={Shield} title="Add a second lock">
        Each sign-in will take your password and a code sent to <ContactText contact={contact} />.
        The password alone opens nothing.
      </Intro>
      <Banner message="Turning it on signs you out on every other device." />
      <Submit label="Turn on" busy={isBusy} error={error} onPress={() => start(contact)} />
    </>
  );
}
