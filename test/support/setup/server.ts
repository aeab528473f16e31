import { afterAll, afterEach } from 'vitest';
import { stopClients } from '../client';
import { resetClock } from '../clock';

afterEach(resetClock);
afterAll(stopClients);
