/** Writes to the system log on the phone. Nothing is sent to a server. */
export function logError(error: unknown): void {
  console.error(error);
}
