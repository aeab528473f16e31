import { boolean, object, string } from 'yup';
import { action, defineApi } from '../api';
import { idSchema } from '../ids';
import { mediaKeySchema } from '../media/keys';
import { shorten, textSchema } from '../text';
import { HOUR } from '../time';
import { contactSchema } from './contact';
import { codeSchema, deleteWordSchema, newPasswordSchema, signUpSchema } from './credentials';
import {
  MAX_DEVICE_NAME_LENGTH,
  type Admission,
  type DeviceStanding,
  type DeviceToken,
} from './device';
import { ifText } from './ifText';
import { namesSchema } from './profile';

const nothing = object({});
const contact = contactSchema();
const code = codeSchema;
const password = newPasswordSchema;
const deviceName = textSchema(MAX_DEVICE_NAME_LENGTH)
  .transform(ifText((name) => shorten(name, MAX_DEVICE_NAME_LENGTH)))
  .required();

/** The ID token of a sign-in by password, which proves that the caller knows it. */
const proof = string().required();

/** Many phones share one network address. Each contact has a tighter limit of its own. */
const CODES_PER_ADDRESS = { count: 120, per: HOUR };
const EDITS = { count: 30, per: HOUR };

export const accountApi = defineApi('account', {
  requestSignUp: action(
    'anyone',
    signUpSchema().pick(['contact', 'username']),
    CODES_PER_ADDRESS,
  ).answers(),
  signUp: action('anyone', signUpSchema().shape({ code, deviceName })).answers<Admission>(),

  admit: action('password', object({ deviceName }), { count: 60, per: HOUR }).answers<
    Admission | { kind: 'codeSent' }
  >(),
  admitByCode: action('password', object({ code, deviceName })).answers<Admission>(),

  requestReset: action('anyone', object({ contact }), CODES_PER_ADDRESS).answers(),
  resetPassword: action(
    'anyone',
    object({ contact, code, password, deviceName }),
  ).answers<Admission>(),

  checkIn: action('member', nothing).answers(),
  deviceStanding: action('anyone', object({ deviceId: idSchema })).answers<DeviceStanding>(),
  lapseDevice: action('anyone', object({ deviceKey: idSchema })).answers(),
  strikeOffDevice: action('anyone', object({ deviceKey: idSchema })).answers(),
  signOutDevice: action('member', object({ deviceId: idSchema })).answers(),
  signOutOtherDevices: action('member', nothing).answers(),

  rename: action('member', namesSchema, EDITS).answers(),
  setPhoto: action(
    'member',
    object({ mediaKey: mediaKeySchema.defined().nullable() }),
    EDITS,
  ).answers(),

  changePassword: action('member', object({ proof, password }), EDITS).answers<DeviceToken>(),
  requestContactChange: action('member', object({ proof, contact }), {
    count: 10,
    per: HOUR,
  }).answers(),
  changeContact: action('member', object({ contact, code })).answers<DeviceToken>(),

  requestTwoStep: action('member', nothing).answers(),
  turnOnTwoStep: action('member', object({ code })).answers(),
  turnOffTwoStep: action('member', object({ proof })).answers(),

  deleteAccount: action(
    'member',
    object({ proof, confirmation: deleteWordSchema, eraseMessages: boolean().required() }),
  ).answers(),
});
