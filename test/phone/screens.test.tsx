import { expectShown, fill, goTo, navigation, press, runApp } from './support/app';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { doc, setDoc, Timestamp } from 'firebase/firestore';
import { NativeModules, Platform, processColor, StyleSheet, View } from 'react-native';
import { palettes } from '@/constants/theme';
import { convertTimes } from '@/domain/call/record';
import { photo, ringingCall, video } from './support/documents';

const contact = 'ana@example.com';
const direct = { conversationId: 'ana_ben' };
const group = { conversationId: 'group-swimmers' };

const SIGNED_OUT_SCREENS = [
  ['Welcome', undefined, ['Friends, today and tomorrow.']],
  ['CreateAccount', { contact }, ['Username']],
  ['ForgotPassword', { contact }, ['Get back in']],
  ['NewPassword', { contact }, [/ana@example.com/, 'New password']],
  ['Code', undefined, ['Enter the code']],
];

const TABS = [
  ['Chats', 'Search chats and messages'],
  ['Status', 'My status'],
  ['Discover', /Dev Patel/],
  ['FutureLock', /From Ben Okafor/],
  ['Ludo', 'Recent results'],
];

const SCREENS = [
  [
    'Conversation',
    direct,
    ['Swim tomorrow?', 'At nine', /👍/, 'The lake', 'The dive', /voice note/i, /Missed/, /deleted/],
  ],
  ['Conversation', group, [/You created/, 'North shore, 0 votes', /^Photo/]],
  ['ArchivedChats', undefined, ['No archived chats']],
  ['NewChat', undefined, ['Cleo Marsh']],
  ['NewGroup', undefined, ['Group name', 'Cleo Marsh']],
  ['GroupInfo', group, ['Members', 'Ben Okafor']],
  ['AddMembers', group, ['Cleo Marsh']],
  ['Gallery', direct, [/^Video/]],
  ['NewPoll', group, ['Allow several answers']],
  [
    'MediaViewer',
    { items: [{ media: photo, caption: 'The lake' }, { media: video }], index: 0 },
    ['The lake', 'Save or share'],
  ],
  ['StatusComposer', undefined, ['Status text']],
  ['StatusViewer', { ownerId: 'ana' }, ['Gone swimming', 'Viewed by 1']],
  ['StatusViewer', { ownerId: 'ben' }, ['The dive', 'Reply']],
  ['Profile', { uid: 'ben' }, ['@ben', 'Block']],
  ['Report', { uid: 'ben' }, ['Report Ben Okafor', 'Spam']],
  ['BlockedPeople', undefined, ['Eve Lund']],
  ['NotificationSettings', undefined, ['Notify me about']],
  ['FutureLockComposer', undefined, ['Seal it']],
  ['FutureLockDetail', { lockId: 'locked' }, [/2 days/]],
  ['FutureLockDetail', { lockId: 'opened' }, ['Happy birthday, Ana!']],
  ['NewLudoGame', undefined, ['Team Up', 'Cleo Marsh']],
  ['LudoGame', { gameId: 'inviting' }, ['Start game']],
  ['LudoGame', { gameId: 'running' }, ['Ludo board', 'Roll']],
  ['LudoGame', { gameId: 'finished' }, ['Ludo board', 'All four tokens are home.']],
  ['LudoDice', { gameId: 'finished' }, ['The dice were fair']],
  ['Settings', undefined, ['Ana Silva', 'Sign out']],
  ['EditProfile', undefined, ['Username']],
  ['ChangeContact', undefined, ['New e-mail or phone']],
  ['ChangePassword', undefined, ['Current password']],
  ['TwoStep', undefined, ['Add a second lock']],
  ['Code', undefined, ['Enter the code']],
  ['Devices', undefined, ['Kitchen tablet']],
  ['Appearance', undefined, ['Dark']],
  ['DeleteAccount', undefined, ['Type DELETE to confirm']],
];

const SHEETS = [
  ['Start a chat', 'Tabs', undefined, 'New group'],
  ['Attach', 'Conversation', direct, 'Take photo'],
  ['Chat options', 'Conversation', direct, 'Photos and videos'],
  ['Voice call', 'Conversation', group, 'Voice call with'],
  ['Game options', 'LudoGame', { gameId: 'running' }, 'Leave game'],
];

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
    const { color } = StyleSheet.flatten(screen.getByText('Morrow').props.style);
    expect(processColor(color)).toBe(processColor(palettes.light.ink));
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

  test('holding a message opens its options', async () => {
    goTo('Conversation', direct);
    await userEvent.longPress(await screen.findByText('At nine'));
    await expectShown('Delete for me');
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
