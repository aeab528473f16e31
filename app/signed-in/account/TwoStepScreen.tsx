import { useState } from 'react';
import { TurnOffTwoStep } from '@/components/account/TurnOffTwoStep';
import { TurnOnTwoStep } from '@/components/account/TurnOnTwoStep';
import { FormScreen, OfflineState, ScreenHeader, Spinner } from '@/components/ui';
import { useOwnAccount } from '@/hooks/account/useOwnAccount';
import { useIsOnline } from '@/hooks/useIsOnline';

export function TwoStepScreen() {
  const isOnline = useIsOnline();
  const latest = useOwnAccount();
  // The first answer picks the form, which must outlast the change that it makes.
  const [account, setAccount] = useState(latest);
  if (latest && !account) setAccount(latest);
  const Form = account?.twoStepEnabled ? TurnOffTwoStep : TurnOnTwoStep;

  return (
    <FormScreen header={<ScreenHeader title="Two-step sign-in" />}>
      {account && <Form contact={account.contact} />}
      {!account && (isOnline ? <Spinner className="py-14" /> : <OfflineState />)}
    </FormScreen>
  );
}
