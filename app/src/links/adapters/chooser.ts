/** A browser reports a closed device list as an error. */
export function nullIfDismissed(error: unknown): null {
  if (error instanceof Error && error.name === 'NotFoundError' && /user/i.test(error.message)) return null;
  throw error;
}
