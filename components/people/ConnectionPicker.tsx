import { xor } from 'es-toolkit/array/xor';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CheckMark, EmptyState, SearchField } from '@/components/ui';
import { filterPeople } from '@/domain/people/search';
import { useConnections } from '@/hooks/people/useConnections';
import { PeopleList } from './PeopleList';
import { PersonRow } from './PersonRow';

interface One {
  onPick: (uid: string) => void;
}

interface Many {
  selected: readonly string[];
  onChange: (uids: string[]) => void;
  max?: number;
}

type Props = (One | Many) & {
  exclude?: readonly string[];
  /** Scrolls with the list, above its first row. */
  header?: ReactElement;
};

function CheckRow({ uid, selected, onChange, max = Infinity }: Many & { uid: string }) {
  const isChecked = selected.includes(uid);
  return (
    <PersonRow
      uid={uid}
      role="checkbox"
      aria-checked={isChecked}
      disabled={!isChecked && selected.length >= max}
      trailing={<CheckMark checked={isChecked} multiple />}
      onPress={() => onChange(xor(selected, [uid]))}
    />
  );
}

/** A searchable list of one's connections. It fills its parent, and scrolls by itself. */
export function ConnectionPicker({ exclude, header, ...choice }: Props) {
  const [text, setText] = useState('');
  const excluded = new Set(exclude);
  const offered = useConnections().filter(({ uid }) => !excluded.has(uid));

  return (
    <View className="flex-1">
      <SearchField
        label="Search connections"
        value={text}
        onChangeText={setText}
        className="mx-4 my-3"
      />
      <PeopleList
        sections={[{ uids: filterPeople(offered, text).map(({ uid }) => uid) }]}
        header={header}
        empty={
          offered.length > 0 ? (
            <EmptyState icon={SearchX} title="No connection has that name." />
          ) : (
            <EmptyState
              icon={UsersRound}
              title="Nobody to choose yet"
              message="Find people in Discover."
            />
          )
        }
        renderRow={(uid) =>
          'onPick' in choice ? (
            <PersonRow uid={uid} onPress={() => choice.onPick(uid)} />
          ) : (
            <CheckRow uid={uid} {...choice} />
          )
        }
      />
    </View>
  );
}
