import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState, ErrorState, SkeletonRows } from '@/components/ui';
import { MIN_SEARCH_LENGTH } from '@/domain/people/search';
import { describeError } from '@/domain/refusal';
import { usePeopleSearch } from '@/hooks/people/usePeopleSearch';
import { PeopleList } from './PeopleList';
import { RelationRow } from './RelationRow';

export function SearchResults({ text }: { text: string }) {
  const { isLongEnough, isSearching, uids, error, retry } = usePeopleSearch(text);

  if (!isLongEnough) {
    return <EmptyState icon={Search} title={`Type at least ${MIN_SEARCH_LENGTH} characters.`} />;
  }
  if (error) return <ErrorState message={describeError(error)} onRetry={retry} />;
  if (isSearching) return <SkeletonRows count={3} />;

  return (
    <PeopleList
      sections={[{ uids }]}
      renderRow={(uid) => <RelationRow uid={uid} />}
      empty={
        <EmptyState
          icon={SearchX}
          title="Nobody found."
          message="Check the spelling, or ask for their username."
        />
      }
    />
  );
}
