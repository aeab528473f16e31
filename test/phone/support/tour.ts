import { photo, video } from './documents';

export const contact = 'ana@example.com';
export const direct = { conversationId: 'ana_ben' };
export const group = { conversationId: 'group-swimmers' };

/** A route, its parameters, and what it must show. */
export const SIGNED_OUT_SCREENS = [
  ['Welcome', undefined, ['Friends, today and tomorrow.']],
  ['CreateAccount', { contact }, ['Username']],
  ['ForgotPassword', { contact }, ['Get back in']],
  ['NewPassword', { contact }, [/ana@example.com/, 'New password']],
  ['Code', undefined, ['Enter the code']],
];

export const TABS = [
  ['Chats', 'Search chats and messages'],
  ['Status', 'My status'],
  ['Discover', /Dev Patel/],
  ['FutureLock', /From Ben Okafor/],
  ['Ludo', 'Recent results'],
];

export const SCREENS = [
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

/** A button, the route and parameters at which it stands, and what its sheet must show. */
export const SHEETS = [
  ['Start a chat', 'Tabs', undefined, 'New group'],
  ['Attach', 'Conversation', direct, 'Take photo'],
  ['Chat options', 'Conversation', direct, 'Photos and videos'],
  ['Voice call', 'Conversation', group, 'Voice call with'],
  ['Game options', 'LudoGame', { gameId: 'running' }, 'Leave game'],
];
