import type { CodeRequest } from '@/features/account/codeRequest';
import { createObservable } from '@/utils/observable';

export interface CodePrompt extends CodeRequest {
  onDone?(): void;
  /** Shows an error on the form that asked for the code, if it is about one of that form's fields. */
  handBack(error: unknown): boolean;
}

/** What the Code screen is asking for. It holds a password, so it stays out of the route's params. */
export const codePrompt = createObservable<CodePrompt | null>(null);
