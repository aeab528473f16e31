import { account } from './account';
import { call } from './call';
import { chat } from './chat';
import type { Server } from './core/server';
import { futurelock } from './futurelock';
import { ludo } from './ludo';
import { people } from './people';
import { status } from './status';

export const areas: Server['areas'] = { account, people, chat, call, status, futurelock, ludo };
