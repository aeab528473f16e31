import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { describeError } from '@/domain/refusal';
import type { CodeRequest } from '@/features/account/codeRequest';
import { useAppNavigation } from '../useAppNavigation';
import { codePrompt } from './codePrompt';

export interface AccountAction<Input> {
  run(input: Input): Promise<CodeRequest | void>;
  /** Follows the action, or the code that it asked for. */
  onDone?(): void;
  /** Takes an error that has a better place to be shown, and says so. */
  placeError?(error: unknown): boolean;
}

/** Runs something on the account, and leads to the Code screen if it asks for a code. */
export function useAccountAction<Input = void>({ run, onDone, placeError }: AccountAction<Input>) {
  const navigation = useAppNavigation();
  const [error, setError] = useState<string>();
  const handBack = (failure: unknown) => placeError?.(failure) ?? false;

  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => run(input),
    // The cache would go on holding a password after its screen has gone.
    gcTime: 0,
  });

  function start(input: Input) {
    if (isPending) return;
    setError(undefined);
    mutate(input, {
      onSuccess(request) {
        if (!request) return onDone?.();
        codePrompt.set({ ...request, onDone, handBack });
        navigation.navigate('Code');
      },
      onError(failure) {
        if (handBack(failure)) return;
        // The error shows under the last field, where the keyboard would hide it.
        Keyboard.dismiss();
        setError(describeError(failure));
      },
    });
  }

  return { start, isBusy: isPending, error };
}
