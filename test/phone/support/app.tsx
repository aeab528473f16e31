import './hermes';
import './nativeModules';
import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { AppRegistry, Linking } from 'react-native';
import { openSocket } from './network';
import { startApp } from '@/app/startApp';
import { phoneAdapters } from '@/services/phoneAdapters';

configure({ asyncUtilTimeout: 20_000 });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const complaints = [];

// React, React Navigation and NativeWind tell of a misuse only on the console.
for (const level of ['error', 'warn', 'log']) {
  jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
}

beforeEach(() => {
  // Listeners and SQLite answer in their own time, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  expect(complaints.splice(0)).toEqual([]);
  expect(openSocket).not.toHaveBeenCalled();
});

/** Runs the app as the release's entry does, and gives each test of the suite fresh screens. */
export function runApp({ isSignedIn = true, operatorAdapters = {} } = {}) {
  let client;

  beforeAll(async () => {
    client = await startApp({
      ...phoneAdapters,
      firebase: { options: { apiKey: 'key', projectId: 'demo-morrow' } },
      crashes: { report: (error) => complaints.push(error), identify() {} },
      operatorLinks: {},
      ...operatorAdapters,
    });
    if (isSignedIn)
      await client.account.signIn({ contact: 'ana@example.com', password: 'swimming1' });
  });

  beforeEach(async () => {
    const App = registerComponent.mock.lastCall[1]();
    render(<App />);
    await screen.findByText(isSignedIn ? 'Swimmers' : 'Morrow');
  });

  afterAll(async () => {
    await client.account.signOut();
    await deleteApp(client.backend.auth.app);
  });

  return { firestore: () => client.sessions.get().session.firestore };
}

/** That of the stack's first screen. */
export const navigation = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation)[0].props.navigation;

export const goTo = (name, params?) => act(() => navigation().navigate(name, params));

export const openLink = (url) => act(() => Linking.addEventListener.mock.lastCall[1]({ url }));

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

export const fill = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

/** Waits for a text, or for what a screen reader would speak. */
export const expectShown = (words) =>
  waitFor(() =>
    expect(screen.queryAllByLabelText(words)[0] ?? screen.getAllByText(words)[0]).toBeOnTheScreen(),
  );
