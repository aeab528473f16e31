import { LOOPBACK, PORTS, PROJECT_ID } from './addresses';

// Importing this gives a process the surroundings of an emulated function.
Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});
process.loadEnvFile('dev/functions/.env');
process.loadEnvFile('dev/functions/.secret.local');
