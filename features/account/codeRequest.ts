/** A code has been sent, and something waits for the member to enter it. */
export interface CodeRequest {
  contact: string;
  resend(): Promise<unknown>;
  submit(code: string): Promise<void>;
}
