import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { OwnCircle } from '@/components/people/OwnCircle';
import { SearchResults } from '@/components/people/SearchResults';
import { TabHeader } from '@/components/people/TabHeader';
import { OfflineState, Screen, SearchField } from '@/components/ui';
import { MAX_SEARCH_LENGTH } from '@/domain/people/search';
import { isBlank } from '@/domain/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';

export function DiscoverScreen() {
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const people = isBlank(text) ? <OwnCircle /> : <SearchResults text={text} />;

  return (
    <Screen edges={['top']}>
      <TabHeader
        title="Discover"
        action={{
          label: 'My link',
          icon: Link,
          onPress: () => navigation.navigate('Profile', { uid }),
        }}
      />
      <SearchField
        label="Search people"
        placeholder="Name or username"
        value={text}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={setText}
        className="mx-4 mb-2.5"
      />
      {isOnline ? people : <OfflineState />}
    </Screen>
  );
}
