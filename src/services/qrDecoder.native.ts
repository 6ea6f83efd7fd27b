/** Phones have their own decoder. */
export const prepareDecoder = (): Promise<void> => Promise.resolve();
