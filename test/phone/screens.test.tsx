import { expectShown, fill, goTo, navigation, openLink, press, runApp } from './support/app';
import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { doc, setDoc, Timestamp } from 'firebase/firestore';
import {
  DeviceEventEmitter,
  NativeModules,
  Platform,
  processColor,
  StyleSheet,
  View,
} from 'react-native';
import { palettes } from '@/constants/theme';
import { convertTimes } from '@/domain/call/record';
import { ringingCall } from './support/documents';
import { contact, direct, group, SCREENS, SHEETS, SIGNED_OUT_SCREENS, TABS } from './support/tour';

const connection = {
  receive() {},
  async setMicrophoneOn() {},
  async setCamera() {},
  setSpeakerOn() {},
  close: jest.fn(),
};

const operatorAdapters = {
  connectMediaStore: () => ({ getUrl: async (mediaKey) => `https://media.test/${mediaKey}` }),
  connectPushService: () => ({ register: async () => 'address', onMessage: () => () => {} }),
  callTransport: { connect: jest.fn(() => connection), Video: View },
};

const colourOf = (text) =>
  processColor(StyleSheet.flatten(screen.getByText(text).props.style).color);

function testScreens(screens, testedOtherwise = []) {
  test.each(screens)('%s draws its content (%#)', async (name, params, contents) => {
    goTo(name, params);
    for (const words of contents) await expectShown(words);
  });

  test('no screen is left out', () => {
    const tested = [...screens.map(([name]) => name), ...testedOtherwise];
    expect(new Set(tested)).toEqual(new Set(navigation().getState().routeNames));
  });
}

describe('signed out', () => {
  runApp({ isSignedIn: false });
  testScreens(SIGNED_OUT_SCREENS);

  test("classes become styles, in the theme's colours", () => {
    expect(colourOf('Morrow')).toBe(processColor(palettes.light.ink));
  });

  test('signing in leads to the chats', async () => {
    await fill('E-mail or phone', contact);
    await fill('Password', 'swimming1');
    await press('Sign in');
    await expectShown('Swimmers');
  });
});

describe('signed in', () => {
  const { firestore } = runApp({ operatorAdapters });
  testScreens(SCREENS, ['Tabs', 'Call']);

  test.each(TABS)('the %s tab draws its content', async (name, words) => {
    expect(screen.getAllByRole('tab')).toHaveLength(TABS.length);
    await press(new RegExp(`^${name}`), 'tab');
    await expectShown(words);
  });

  test.each(SHEETS)('"%s" opens its sheet', async (button, name, params, words) => {
    goTo(name, params);
    await press(button);
    await expectShown(words);
  });

  test.each([
    ['Create group', 'NewGroup', undefined],
    ['Add to group', 'AddMembers', group],
    ['Invite', 'NewLudoGame', undefined],
  ])('"%s" is in a view that avoids the keyboard', async (button, name, params) => {
    goTo(name, params);
    await expectShown('Cleo Marsh');
    const avoiding = within(screen.UNSAFE_getByProps({ behavior: 'padding' }));
    expect(avoiding.getByRole('button', { name: button })).toBeOnTheScreen();
  });

  test('holding a message opens its options', async () => {
    goTo('Conversation', direct);
    await userEvent.longPress(await screen.findByText('At nine'));
    await expectShown('Delete for me');
  });

  test('the dark theme reaches a screen that is already drawn', async () => {
    goTo('Appearance');
    await press('Dark', 'radio');
    await waitFor(() => expect(colourOf('Appearance')).toBe(processColor(palettes.dark.ink)));
  });

  test("a link opens its screen in the profile sheet's place", async () => {
    goTo('Profile', { uid: 'ana' });
    openLink('morrow://chat/ana_ben');
    await expectShown('At nine');
    expect(
      navigation()
        .getState()
        .routes.map(({ name }) => name),
    ).toEqual(['Tabs', 'Conversation']);
  });

  test('a link to another chat leaves the open one as it is, underneath', async () => {
    goTo('Conversation', { conversationId: 'ana_cleo' });
    openLink('morrow://chat/ana_ben');
    await expectShown('At nine');
    const { routes } = navigation().getState();
    expect(routes.slice(1).map(({ params }) => params.conversationId)).toEqual([
      'ana_cleo',
      'ana_ben',
    ]);
  });

  test('going back asks before typed text is lost', async () => {
    goTo('StatusComposer');
    await fill('Status text', 'Off to the lake');
    if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    else await press('Close');
    await expectShown('Discard this status?');
  });

  test("a countdown's digits keep their width", async () => {
    goTo('LudoGame', { gameId: 'inviting' });
    expect(await screen.findByText(/\d:\d\d/)).toHaveStyle({ fontVariant: 'tabular-nums' });
  });

  test('two-step sign-in asks for a code', async () => {
    goTo('TwoStep');
    await press('Turn on');
    await expectShown('Verify');
  });

  test("a FutureLock's day is chosen in the system's own picker", async () => {
    goTo('FutureLockComposer');
    await press('Choose a day');
    if (Platform.OS === 'ios') await expectShown('Choose this day');
    else expect(NativeModules.RNCDatePicker.open).toHaveBeenCalled();
  });

  test('a video call rings, is accepted and is hung up', async () => {
    await setDoc(
      doc(firestore(), 'callLogs/call'),
      convertTimes(ringingCall, Timestamp.fromMillis),
    );
    await expectShown('Camera preview');

    await press('Accept');
    const { connect } = operatorAdapters.callTransport;
    await waitFor(() => expect(connect).toHaveBeenCalled());
    connect.mock.lastCall[0].onLink(true);
    await expectShown('Your video');

    await press('Hang up');
    await expectShown('Swimmers');
    expect(connection.close).toHaveBeenCalled();
  });
});

describe("with the release's adapters alone, the controls say what is not set up", () => {
  runApp();

  test.each([
    ['Attach', /Photos, videos and voice notes aren't set up/],
    ['Voice notes are off', /Photos, videos and voice notes aren't set up/],
    ['Video call', "Calls aren't set up."],
  ])('%s', async (button, words) => {
    goTo('Conversation', direct);
    await press(button);
    await expectShown(words);
  });

  test('Notifications', async () => {
    goTo('NotificationSettings');
    await expectShown("Notifications aren't set up.");
  });
});
