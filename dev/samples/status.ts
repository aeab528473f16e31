import type { StatusColor } from '@/domain/status/status';
import type { ActorContext } from '@/functions/src/core/caller';
import { postStatus } from '@/functions/src/status/posting';

const SAMPLE_STATUSES: Record<string, [StatusColor, string][]> = {
  ben: [
    ['Ocean', 'First swim of the year. Four degrees. No regrets (some regrets).'],
    ['Ember', 'Who is up for Ludo tonight? 🎲'],
  ],
  chika: [['Pine', 'The basil survived the holidays 🌿']],
};

export async function postSampleStatuses(context: ActorContext, username: string) {
  for (const [bgColor, text] of SAMPLE_STATUSES[username] ?? []) {
    await postStatus(context, {
      id: `${context.uid}_${bgColor}`,
      content: { kind: 'text', bgColor, text },
    });
  }
}
