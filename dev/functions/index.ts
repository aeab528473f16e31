import { onRequest } from 'firebase-functions/https';
import { createFunctions } from '@/functions/src/createFunctions';
import { bareTransaction } from '../ludo/bareTransaction';
import { serverStandIns } from './standIns';

const { sweep, ...functions } = createFunctions(serverStandIns);

export = {
  ...functions,
  bareTransaction,
  // The emulator runs no schedule, so here a request starts the sweep.
  sweep: onRequest(async (_request, response) => {
    await sweep.run({ scheduleTime: new Date().toISOString() });
    response.end();
  }),
};
