import type { ComponentProps } from 'react';
import { Row } from '@/components/ui';
import { handleOf } from '@/domain/people/person';
import { usePerson } from '@/hooks/people/usePerson';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { PersonAvatar } from './PersonAvatar';

interface Props extends Partial<ComponentProps<typeof Row>> {
  uid: string;
}

/** A member's avatar, name and username. A press opens their profile, unless it is given a job. */
export function PersonRow({ uid, ...row }: Props) {
  const navigation = useAppNavigation();
  const person = usePerson(uid);
  return (
    <Row
      leading={<PersonAvatar uid={uid} size={48} />}
      title={person.displayName}
      subtitle={handleOf(person)}
      onPress={() => navigation.navigate('Profile', { uid })}
      {...row}
    />
  );
}
