import { useAccountAction } from '@/hooks/account/useAccountAction';
import { Button } from '../ui';
import { ContactText } from './ContactText';
import { Intro } from './Intro';
import { Submit } from './Submit';
import { whereToLook } from './whereToLook';

interface Props {
  contact: string;
  sendCode(contact: string): Promise<void>;
  onDone(): void;
}

export function ResetLinkSent({ contact, sendCode, onDone }: Props) {
  const { start, isBusy, error } = useAccountAction({ run: sendCode });
  return (
    <>
      <Intro {...whereToLook(contact)}>
        If <ContactText contact={contact} /> has an account, we sent it a link. Open it to choose a
        new password, then sign in here.
      </Intro>
      <Button label="Back to sign in" onPress={() => onDone()} />
      <Submit
        label="Use a code instead"
        variant="plain"
        busy={isBusy}
        error={error}
        onPress={() => start(contact)}
      />
    </>
  );
}
