import { textOf } from '@/domain/chat/content';
import type { Message } from '@/domain/chat/message';
import { captionSchema, messageTextSchema } from '@/domain/chat/schemas';
import { Refusal } from '@/domain/refusal';
import { writeDeletion, writeEdit } from '@/services/chat/remote/writes';
import { requireOnline } from '../../device/requireOnline';
import type { SessionCore } from '../../session/core';

/** The rules judge both time limits, by the server's clock. The change comes back through the feed. */
export function createRevising(core: SessionCore) {
  return {
    async edit(message: Message, typed: string) {
      const schema = message.content.kind === 'text' ? messageTextSchema : captionSchema;
      const text = schema.validateSync(typed);
      if (text === textOf(message.content)) return;
      requireOnline(core);
      if (!(await writeEdit(core, message, text))) {
        throw new Refusal('failed-precondition', 'This message can no longer be edited.');
      }
    },

    async deleteForEveryone(message: Message) {
      requireOnline(core);
      if (!(await writeDeletion(core, message))) {
        throw new Refusal(
          'failed-precondition',
          'This message can no longer be deleted for everyone.',
        );
      }
    },
  };
}
