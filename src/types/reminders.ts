export interface Message {
  title: string;
  body: string;
  opens: { screen: 'Battery' } | { screen: 'RentalDetail'; rentalId: string };
}

export interface Reminders {
  /** Asks the rider if it still may. */
  requestPermission(): Promise<boolean>;
  /** Replaces those that have not rung yet. */
  schedule(messages: (Message & { at: number })[]): void;
  /** Also takes away those that have rung. */
  withdraw(): void;
  /** Shows it until the result is called. */
  show(message: Message): () => void;
  onOpened(open: (target: Message['opens']) => void): () => void;
}
