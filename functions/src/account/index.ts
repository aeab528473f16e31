import { accountApi } from '@/domain/account/api';
import type { Area } from '../core/area';
import { serve } from '../core/serve';
import { admit, admitByCode } from './admission';
import { codeSecret } from './codes';
import { changeContact, changePassword, requestContactChange } from './credentials';
import { deleteAccount, erase, finishErasures } from './deletion';
import { smtpPassword } from './delivery/smtp';
import {
  checkIn,
  deviceStanding,
  lapseDevice,
  signOutDevice,
  signOutOtherDevices,
  strikeOffDevice,
} from './devices';
import { rename, setPhoto } from './profile';
import { requestReset, resetPassword } from './reset';
import { requestSignUp, signUp } from './signUp';
import { requestTwoStep, turnOffTwoStep, turnOnTwoStep } from './twoStep';

const handlers = {
  requestSignUp,
  signUp,
  admit,
  admitByCode,
  requestReset,
  resetPassword,
  checkIn,
  deviceStanding,
  lapseDevice,
  strikeOffDevice,
  signOutDevice,
  signOutOtherDevices,
  rename,
  setPhoto,
  changePassword,
  requestContactChange,
  changeContact,
  requestTwoStep,
  turnOnTwoStep,
  turnOffTwoStep,
  deleteAccount,
};

export const account: Area = {
  functions: (server) => ({
    account: serve(server, accountApi, handlers, { secrets: [codeSecret, smtpPassword] }),
  }),
  onTimer: erase,
  sweep: finishErasures,
};
