import { FlashList } from '@shopify/flash-list';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { EmptyState, OfflineBanner, SectionTitle, SkeletonRows } from '@/components/ui';
import type { Story } from '@/domain/status/playlist';
import { MINUTE } from '@/domain/time';
import { selectKnowsStatuses, selectStories } from '@/features/status/slice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLiveState } from '@/hooks/useLiveState';
import { useServerTime } from '@/hooks/useServerTime';
import { OwnStoryRow } from './OwnStoryRow';
import { StoryRow } from './StoryRow';

const section = (title: string, stories: Story[]) =>
  stories.length > 0 ? [title, ...stories] : [];

function NoStories() {
  const isOnline = useIsOnline();
  if (useLiveState(selectKnowsStatuses)) {
    return (
      <EmptyState
        icon={CircleDashed}
        title="No statuses right now."
        message="What your connections post shows here for 24 hours."
      />
    );
  }
  if (isOnline) return <SkeletonRows count={3} />;
  return <EmptyState icon={CircleDashed} title="Statuses show when you're back online." />;
}

export function StoryList() {
  const { unviewed, viewed } = useLiveState(selectStories);
  const now = useServerTime(MINUTE);

  return (
    <>
      <OfflineBanner className="mx-4 mb-2.5" />
      <FlashList
        data={[...section('New', unviewed), ...section('Viewed', viewed)]}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.ownerId)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionTitle title={item} />
          ) : (
            <StoryRow story={item} now={now} />
          )
        }
        ListHeaderComponent={<OwnStoryRow now={now} />}
        ListEmptyComponent={<NoStories />}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}
