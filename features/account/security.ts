import { accountApi } from '@/domain/account/api';
import type { Credentials } from '@/domain/account/credentials';
import { wrongPassword } from '@/domain/account/refusals';
import { holdDeviceToken, ownAddress, provePassword } from '@/services/account/auth';
import type { Runtime } from '../session/core';
import type { CodeRequest } from './codeRequest';

interface Deletion {
  password: string;
  confirmation: string;
  eraseMessages: boolean;
}

/** The changes to an account that take its password or a code. */
export function createSecurity({ backend }: Runtime, onDeleted: () => Promise<void>) {
  const { call } = backend;

  const prove = async (password: string) =>
    provePassword(
      backend,
      { address: await ownAddress(backend), password, ifWrong: wrongPassword },
      async ({ proof }) => proof,
    );

  return {
    async changePassword(password: string, newPassword: string) {
      const proof = await prove(password);
      const { token } = await call(accountApi.changePassword, { proof, password: newPassword });
      await holdDeviceToken(backend, token);
    },

    async changeContact({ contact, password }: Credentials): Promise<CodeRequest> {
      const send = async () =>
        call(accountApi.requestContactChange, { proof: await prove(password), contact });
      await send();
      return {
        contact,
        resend: send,
        async submit(code) {
          const { token } = await call(accountApi.changeContact, { contact, code });
          await holdDeviceToken(backend, token);
        },
      };
    },

    async turnOnTwoStep(contact: string): Promise<CodeRequest> {
      const send = () => call(accountApi.requestTwoStep, {});
      await send();
      return { contact, resend: send, submit: (code) => call(accountApi.turnOnTwoStep, { code }) };
    },

    async turnOffTwoStep(password: string) {
      await call(accountApi.turnOffTwoStep, { proof: await prove(password) });
    },

    async deleteAccount({ password, ...choices }: Deletion) {
      await call(accountApi.deleteAccount, { proof: await prove(password), ...choices });
      await onDeleted();
    },
  };
}
