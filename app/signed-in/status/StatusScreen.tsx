import { TabHeader } from '@/components/people/TabHeader';
import { StoryList } from '@/components/status/StoryList';
import { Screen } from '@/components/ui';

export function StatusScreen() {
  return (
    <Screen edges={['top']}>
      <TabHeader title="Status" />
      <StoryList />
    </Screen>
  );
}
