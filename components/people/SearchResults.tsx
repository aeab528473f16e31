import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState, ErrorState, SkeletonRows } from '@/components/ui';
import { MAX_MATCHES, MIN_SEARCH_LENGTH } from '@/domain/people/search';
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

  // The searcher may have been one of the matches.
  const isCutShort = uids.length >= MAX_MATCHES - 1;
  return (
    <PeopleList
      sections={[
        { title: isCutShort ? 'Many people match. Type more to narrow it down.' : undefined, uids },
      ]}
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
