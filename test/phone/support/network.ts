import { Socket } from 'node:net';
import { ringingCall } from './documents';

// The real SDK runs every query, on its own cache. Its network stays off, and the cache passes for the server.
jest.mock('firebase/firestore', () => {
  const sdk = jest.requireActual('firebase/firestore');
  const confirmed = (snapshot) => Object.assign(snapshot, { metadata: { fromCache: false } });
  return {
    ...sdk,
    initializeFirestore(...settings) {
      const firestore = sdk.initializeFirestore(...settings);
      void sdk.disableNetwork(firestore);
      for (const [path, data] of Object.entries(require('./documents').documents)) {
        void sdk.setDoc(sdk.doc(firestore, path), data);
      }
      return firestore;
    },
    enableNetwork: async () => {},
    onSnapshot: (source, options, next, fail) =>
      sdk.onSnapshot(source, options, (snapshot) => next(confirmed(snapshot)), fail),
    getDocFromServer: sdk.getDocFromCache,
    getDocsFromServer: sdk.getDocsFromCache,
    serverTimestamp: sdk.Timestamp.now,
    setDoc: async (...write) => void sdk.setDoc(...write),
    runTransaction: async () => {},
  };
});

const claims = { sub: 'ana', iat: 1, exp: 3601 };
const idToken = `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
const tokens = { localId: 'ana', idToken, refreshToken: 'refresh', expiresIn: '3600' };

const AUTH_ANSWERS = {
  '/v1/accounts:signInWithPassword': tokens,
  '/v1/accounts:signInWithCustomToken': tokens,
  '/v1/accounts:lookup': { users: [{ localId: 'ana', email: 'ana@example.com' }] },
};

const ACTION_ANSWERS = {
  '/account/admit': {
    kind: 'admitted',
    uid: 'ana',
    deviceId: 'phone',
    deviceKey: 'key',
    token: idToken,
  },
  '/call/answer': {
    ...ringingCall,
    state: 'answered',
    answeredAt: ringingCall.startedAt,
    deviceIds: ['bens-phone', 'phone'],
  },
  '/futurelock/open': { text: 'Happy birthday, Ana!', attachment: null },
};

globalThis.fetch = async (url, { body }) => {
  const { pathname } = new URL(url);
  const output = ACTION_ANSWERS[`${pathname}/${JSON.parse(body).data?.action}`];
  const answer = AUTH_ANSWERS[pathname] ?? { result: { now: Date.now(), output } };
  return { ok: true, status: 200, json: async () => answer };
};

export const openSocket = jest.spyOn(Socket.prototype, 'connect').mockImplementation(() => {
  throw new Error('These tests have no network.');
});
afterAll(() => openSocket.mockRestore());
