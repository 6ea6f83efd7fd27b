export interface SmsSender {
  /** `to` is in international form, like +66812345678. Throws when the provider does not take the message. */
  send(message: { to: string; text: string }): Promise<void>;
}
