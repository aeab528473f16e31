/** Colours that are the same by day and by night. */
const constant = {
  primary: '#C026D3',
  /** Text and icons on `primary`, on the fills and on the canvases. */
  onPrimary: '#FFFFFF',
  /** Too pale for small text: icons, rings and large type only. */
  glow: '#DF40A3',
  dawn: '#FDBA74',
  dangerFill: '#DC2626',
  successFill: '#15803D',
  scrim: '#000000',

  media: '#000000',
  onMedia: '#FFFFFF',
  onMediaMuted: '#C4C6D0',
  call: '#12131A',
  callControl: '#2E303D',

  canvasOrchid: '#A21CAF',
  canvasRose: '#BE185D',
  canvasEmber: '#C2410C',
  canvasPine: '#047857',
  canvasOcean: '#0369A1',
  canvasIris: '#5B3FD1',
  canvasSlate: '#334155',

  seatRed: '#DC2626',
  seatGreen: '#15803D',
  seatYellow: '#F2B01E',
  seatBlue: '#2563EB',
  /** The other three seats carry `onPrimary`. */
  onSeatYellow: '#1C191B',
};

const light = {
  ...constant,
  page: '#FFF9FA',
  card: '#FFFFFF',
  sunken: '#F3EFF2',
  line: '#E4E4E7',
  lineStrong: '#8E8A93',
  ink: '#1C191B',
  muted: '#626975',
  tint: '#FAE8FF',
  accent: '#A21CAF',
  inverse: '#2B262A',
  onInverse: '#FFFFFF',

  danger: '#B91C1C',
  dangerSoft: '#FEE9E9',
  success: '#166F37',
  successSoft: '#DFF7E7',
  warning: '#8A4B08',
  warningSoft: '#FEF3C7',
  read: '#0B6BE6',

  avatarRose: '#FFE0E9',
  onAvatarRose: '#A8174F',
  avatarAmber: '#FFE9CC',
  onAvatarAmber: '#8F4108',
  avatarMint: '#D3F5E6',
  onAvatarMint: '#08654A',
  avatarSky: '#DBEDFF',
  onAvatarSky: '#12579E',
  avatarViolet: '#EBE3FF',
  onAvatarViolet: '#5F2CC4',

  seatRedSoft: '#FDDCDC',
  seatGreenSoft: '#D2F2DC',
  seatYellowSoft: '#FDF0C2',
  seatBlueSoft: '#D9E6FE',
  board: '#F6EEF3',
  boardSquare: '#FFFFFF',
  boardLine: '#D6CED4',
  boardMark: '#8E8A93',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...constant,
  page: '#1C191B',
  card: '#272326',
  sunken: '#353034',
  line: '#3F393E',
  lineStrong: '#7D757C',
  ink: '#F8F4F6',
  muted: '#AFA7AE',
  tint: '#3D2542',
  accent: '#F0ABFC',
  inverse: '#F3EFF2',
  onInverse: '#1C191B',

  danger: '#FF9494',
  dangerSoft: '#432225',
  success: '#6EDC9A',
  successSoft: '#1A3526',
  warning: '#F8CC66',
  warningSoft: '#3C2F15',
  read: '#4DB2FF',

  avatarRose: '#4F2233',
  onAvatarRose: '#FFB8CE',
  avatarAmber: '#4A3118',
  onAvatarAmber: '#FFCE91',
  avatarMint: '#173F33',
  onAvatarMint: '#8FE5C2',
  avatarSky: '#1C3653',
  onAvatarSky: '#A5D0FF',
  avatarViolet: '#372A5A',
  onAvatarViolet: '#CFBDFF',

  seatRedSoft: '#55272A',
  seatGreenSoft: '#1E422C',
  seatYellowSoft: '#52421A',
  seatBlueSoft: '#23365F',
  board: '#272326',
  boardSquare: '#383237',
  boardLine: '#524A51',
  boardMark: '#9A929A',
};

export const palettes = { light, dark };

export type Scheme = keyof typeof palettes;
export type Appearance = Scheme | 'system';

export const corners = {
  tail: '6px',
  segment: '12px',
  card: '16px',
  control: '20px',
  bubble: '24px',
  sheet: '24px',
};

/** Size and line height. */
export const typeScale = {
  display: ['30px', '36px'],
  title: ['22px', '28px'],
  heading: ['18px', '24px'],
  body: ['16px', '22px'],
  label: ['14px', '20px'],
  caption: ['13px', '18px'],
  micro: ['12px', '16px'],
};
