import { Row } from '@/components/ui';
import { startOf, type Story } from '@/domain/status/playlist';
import { usePerson } from '@/hooks/people/usePerson';
import { useStatusContent } from '@/hooks/status/useStatusContent';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatTimeAgo } from '@/utils/dates';
import { StatusRing } from './StatusRing';

export function StoryRow({ story, now }: { story: Story; now: number }) {
  const { ownerId, entries } = story;
  const navigation = useAppNavigation();
  const { displayName } = usePerson(ownerId);
  // Fetched ahead, so that a press opens on the status and not on a spinner.
  useStatusContent(startOf(story)?.id);

  const age = formatTimeAgo(entries.at(-1)?.createdAt ?? now, now);
  const unviewed = entries.filter(({ isViewed }) => !isViewed).length;
  return (
    <Row
      leading={<StatusRing story={story} />}
      title={displayName}
      subtitle={unviewed > 0 ? `${unviewed} new · ${age}` : age}
      onPress={() => navigation.navigate('StatusViewer', { ownerId })}
    />
  );
}
