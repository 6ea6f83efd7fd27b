export interface MailSender {
  /** `text` is plain text. Throws when the provider does not take the message. */
  send(message: { to: string; subject: string; text: string }): Promise<void>;
}
