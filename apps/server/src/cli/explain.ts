import { StartupError } from '../settings.ts';

/** Turns a failure into one line for the operator, which starts with what did not happen. */
export function explainAs(outcome: string): (error: unknown) => never {
  return (error) => {
    if (error instanceof StartupError) throw error;
    const { code, message } = error as NodeJS.ErrnoException;
    throw new StartupError(`${outcome}: ${message || code}`);
  };
}
