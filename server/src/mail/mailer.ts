export interface MailMessage {
  /** One address; never parsed as a list. */
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server accepts the message. The caller retries on rejection. */
  sendMail(message: MailMessage): Promise<void>;
  close(): void;
}
