import { statusApi } from '@/domain/status/api';
import type { Area } from '../core/area';
import { serve } from '../core/serve';
import { deleteStatus, eraseExpired, eraseIfExpired, eraseStatusesOf } from './erasure';
import { postStatus } from './posting';

export const status: Area = {
  functions: (server) => ({
    status: serve(server, statusApi, { post: postStatus, delete: deleteStatus }),
  }),
  onTimer: eraseIfExpired,
  sweep: eraseExpired,
  eraseMember: eraseStatusesOf,
};
