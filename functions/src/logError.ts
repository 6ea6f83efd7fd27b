/** Logs the stack alone, since an SDK's error object can hold the request, with a rider's details in it. */
export function logError(message: string, error: unknown): void {
  console.error(`${message}: ${error instanceof Error ? error.stack : error}`);
}
