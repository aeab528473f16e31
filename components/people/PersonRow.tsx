import { compact } from 'es-toolkit/array/compact';
import type { ComponentProps } from 'react';
import { Row, Text } from '@/components/ui';
import { handleOf } from '@/domain/people/person';
import { usePerson } from '@/hooks/people/usePerson';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { PersonAvatar } from './PersonAvatar';

interface Props extends Partial<ComponentProps<typeof Row>> {
  uid: string;
  /** A line under the username. */
  note?: string;
}

/** A member's avatar, name and username. A press opens their profile, unless it is given a job. */
export function PersonRow({ uid, note, ...row }: Props) {
  const navigation = useAppNavigation();
  const person = usePerson(uid);
  return (
    <Row
      leading={<PersonAvatar uid={uid} size={48} />}
      title={person.displayName}
      subtitle={compact([handleOf(person), note]).map((line) => (
        <Text key={line} variant="caption" tone="muted" numberOfLines={1} className="text-left">
          {line}
        </Text>
      ))}
      onPress={() => navigation.navigate('Profile', { uid })}
      {...row}
    />
  );
}
