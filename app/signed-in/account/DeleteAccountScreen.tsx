import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { object } from 'yup';
import { fields } from '@/components/account/fields';
import { Intro } from '@/components/account/Intro';
import { Submit } from '@/components/account/Submit';
import { ChoiceRow, FormField, FormScreen, RowGroup, ScreenHeader } from '@/components/ui';
import { currentPasswordSchema, DELETE_WORD, deleteWordSchema } from '@/domain/account/credentials';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useClient } from '@/hooks/useClient';

const schema = object({ password: currentPasswordSchema, confirmation: deleteWordSchema });

export function DeleteAccountScreen() {
  const { account } = useClient();
  const [eraseMessages, setEraseMessages] = useState(false);
  const { field, submit, isBusy, error } = useAccountForm({
    schema,
    initial: { password: '', confirmation: '' },
    run: (values) => account.deleteAccount({ ...values, eraseMessages }),
  });

  return (
    <FormScreen header={<ScreenHeader title="Delete account" />}>
      <Intro icon={Trash} tone="danger" title="This can't be undone">
        Your profile, connections, statuses and locked FutureLocks are erased. You leave your groups
        and games, and are signed out everywhere.
      </Intro>
      <RowGroup>
        <ChoiceRow
          multiple
          label="Also erase the messages I sent"
          description="Otherwise your friends keep them, from “Deleted user”."
          checked={eraseMessages}
          onPress={() => setEraseMessages(!eraseMessages)}
        />
      </RowGroup>
      <FormField {...fields.password} {...field('password', 'confirmation')} />
      <FormField
        {...field('confirmation')}
        label={`Type ${DELETE_WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Submit
        label="Delete my account"
        variant="danger"
        busy={isBusy}
        error={error}
        onPress={submit}
      />
    </FormScreen>
  );
}
