export interface Live<Value> {
  /** Undefined until the saved copy or the server gives one. */
  value: Value | undefined;
  /** The server is not answering. */
  failed: boolean;
  /** The saved copy is still being looked for. */
  isLoading: boolean;
}
