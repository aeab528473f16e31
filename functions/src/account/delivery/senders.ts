export interface Letter {
  subject: string;
  /** Plain text that fits one SMS, and reads well without the subject. */
  text: string;
}

export interface MailSender {
  send(address: string, letter: Letter): Promise<void>;
}

export interface SmsSender {
  /** The number is in E.164 form: `+442079460958`. */
  send(number: string, text: string): Promise<void>;
}
