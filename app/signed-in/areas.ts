import { accountRoutes } from './account/routes';
import { callRoutes } from './call/routes';
import { chatRoutes } from './chat/routes';
import { futureLockRoutes } from './futurelock/routes';
import { ludoRoutes } from './ludo/routes';
import { mediaRoutes } from './media/routes';
import { peopleRoutes } from './people/routes';
import { statusRoutes } from './status/routes';

/** In the order of their tabs. */
export const areas = [
  chatRoutes,
  statusRoutes,
  peopleRoutes,
  futureLockRoutes,
  ludoRoutes,
  callRoutes,
  mediaRoutes,
  accountRoutes,
];
