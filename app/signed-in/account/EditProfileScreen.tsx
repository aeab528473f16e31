import { useEffect, useState } from 'react';
import { fields } from '@/components/account/fields';
import { Submit } from '@/components/account/Submit';
import { FormField, FormScreen, ScreenHeader } from '@/components/ui';
import { accountApi } from '@/domain/account/api';
import { namesSchema } from '@/domain/account/profile';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { usePerson } from '@/hooks/people/usePerson';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { uid, call } = useSession();
  const { displayName, username } = usePerson(uid);
  const [isSaved, setIsSaved] = useState(false);
  const { field, submit, isBusy, isDirty, error } = useAccountForm({
    schema: namesSchema,
    initial: { displayName, username },
    run: (names) => call(accountApi.rename, names),
    onDone: () => setIsSaved(true),
  });

  useDiscardGuard(isDirty && !isSaved, 'Discard your changes?');
  // Leaves only after the render that lifts the guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <FormScreen header={<ScreenHeader title="Edit profile" />}>
      <FormField {...fields.displayName} {...field('displayName', 'username')} />
      <FormField {...fields.username} {...field('username')} />
      <Submit label="Save" busy={isBusy} error={error} onPress={submit} />
    </FormScreen>
  );
}
