const isTimestamp = (value: unknown): value is { toMillis(): number } =>
  typeof value === 'object' && value !== null && 'toMillis' in value;

/** Times are Firestore timestamps when stored, and epoch milliseconds everywhere else. */
export function fromStored(fields: Record<string, unknown>): Record<string, unknown> {
  const plain = { ...fields };
  for (const name in plain) {
    const value = plain[name];
    if (isTimestamp(value)) plain[name] = value.toMillis();
  }
  return plain;
}
