/** Writes to the system log. Nothing leaves the phone. */
export function logError(message: string, error: unknown): void {
  console.warn(message, error);
}
