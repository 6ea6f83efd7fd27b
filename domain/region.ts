/** Singapore, close to riders in Thailand. */
export const REGION = 'asia-southeast1';
