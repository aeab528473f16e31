import type { InputOf } from '@/domain/api';
import type { ludoApi } from '@/domain/ludo/api';

export type Input<Name extends keyof typeof ludoApi> = InputOf<(typeof ludoApi)[Name]>;
