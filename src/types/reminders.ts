export interface Message {
  title: string;
  body: string;
  opens: { screen: 'Battery' } | { screen: 'RentalDetail'; rentalId: string };
}

export interface Reminders {
  /** Asks the rider if it still may. */
  requestPermission(): Promise<boolean>;
  /** Withdraws all others. */
  schedule(messages: (Message & { at: number })[]): void;
  show(message: Message): void;
  onOpened(open: (target: Message['opens']) => void): () => void;
}
