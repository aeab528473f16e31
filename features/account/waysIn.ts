import { accountApi } from '@/domain/account/api';
import { signInAddress } from '@/domain/account/contact';
import type { Credentials, SignUp } from '@/domain/account/credentials';
import { wrongCredentials } from '@/domain/account/refusals';
import { toRefusal } from '@/domain/refusal';
import { provePassword, sendResetLink, type Proved } from '@/services/account/auth';
import type { Runtime } from '../session/core';
import type { CodeRequest } from './codeRequest';
import type { Doorway } from './doorway';

/** Signing in, signing up and resetting a password. Each opens a session, or asks for a code. */
export function createWaysIn({ backend, adapters }: Runtime, { enter }: Doorway) {
  const { deviceName } = adapters;

  const withPassword = <Result>(
    { contact, password }: Credentials,
    work: (proved: Proved) => Promise<Result>,
  ) =>
    provePassword(
      backend,
      { address: signInAddress(contact), password, ifWrong: wrongCredentials },
      work,
    );

  async function signIn(credentials: Credentials): Promise<CodeRequest | undefined> {
    const answer = await withPassword(credentials, ({ call }) =>
      call(accountApi.admit, { deviceName }),
    );
    if (answer.kind === 'admitted') return void (await enter(answer));
    return {
      contact: credentials.contact,
      resend: () => signIn(credentials),
      submit: (code) =>
        withPassword(credentials, ({ call }) =>
          call(accountApi.admitByCode, { code, deviceName }),
        ).then(enter),
    };
  }

  async function signUp(details: SignUp): Promise<CodeRequest | undefined> {
    const { contact, username } = details;

    // A sign-up that was cut short after its code has made the account, so repeating it signs in.
    const signInIfOwn = async (error: unknown) => {
      if (toRefusal(error).code !== 'already-exists') throw error;
      return signIn(details).catch(() => Promise.reject(error));
    };

    const request: CodeRequest = {
      contact,
      resend: () => backend.call(accountApi.requestSignUp, { contact, username }),
      submit: (code) =>
        backend
          .call(accountApi.signUp, { ...details, code, deviceName })
          .then(enter, async (error) => {
            const needsAnotherCode = await signInIfOwn(error);
            if (needsAnotherCode) throw error;
          }),
    };
    return request.resend().then(() => request, signInIfOwn);
  }

  return {
    signIn,
    signUp,
    sendResetLink: (contact: string) => sendResetLink(backend, contact),
    sendResetCode: (contact: string) => backend.call(accountApi.requestReset, { contact }),
    resetPassword: (reset: Credentials & { code: string }) =>
      backend.call(accountApi.resetPassword, { ...reset, deviceName }).then(enter),
  };
}
