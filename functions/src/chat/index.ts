import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { chatApi } from '@/domain/chat/api';
import type { Area } from '../core/area';
import { serve } from '../core/serve';
import { runInBackground } from '../core/server';
import { afterMessage } from './afterMessage';
import type { StoredMessage, StoredReceipt, StoredSummary } from './documents';
import { eraseMember } from './erasure';
import { fanOutReceipt } from './fanOut';
import * as groups from './groups';
import { messageInfo } from './messageInfo';

export const chat: Area = {
  functions: (server) => ({
    chat: serve(server, chatApi, { ...groups, messageInfo }),

    chatMessageWritten: onDocumentWritten(
      { document: 'conversations/{conversationId}/messages/{id}', retry: true },
      ({ data, params }) =>
        runInBackground(server, (context) =>
          afterMessage(context, {
            id: params.id,
            before: data?.before.data() as StoredMessage | undefined,
            after: data?.after.data() as StoredMessage | undefined,
          }),
        ),
    ),

    chatReceiptMoved: onDocumentUpdated(
      { document: 'conversations/{conversationId}/receipts/{id}', retry: true },
      ({ data, params }) =>
        runInBackground(
          server,
          (context) =>
            data &&
            fanOutReceipt(context, {
              conversationId: params.conversationId,
              before: data.before.data() as StoredReceipt | StoredSummary,
              after: data.after.data() as StoredReceipt | StoredSummary,
            }),
        ),
    ),
  }),
  eraseMember,
};
