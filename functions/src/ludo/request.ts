import type { InputOf } from '@/domain/api';
import type { ludoApi } from '@/domain/ludo/api';
import type { Context } from '../core/server';

export type PlayerContext = Context & { uid: string };

export type Input<Name extends keyof typeof ludoApi> = InputOf<(typeof ludoApi)[Name]>;
