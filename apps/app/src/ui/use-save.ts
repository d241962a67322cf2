import type { Refusal } from '@homepoker/core';
import { useRef, useState } from 'react';

export interface Save {
  /** Why the last try was refused. */
  readonly error: string | null;
  readonly clearError: () => void;
  /** Resolves to whether it was saved. Once it has been, further tries do nothing. */
  readonly run: (save: () => Promise<Refusal | null> | Refusal) => Promise<boolean>;
}

/** For a sheet that saves one thing, so that a double tap records it once. */
export function useSave(): Save {
  const [error, setError] = useState<string | null>(null);
  const isTaken = useRef(false);
  return {
    error,
    clearError: () => setError(null),
    async run(save) {
      if (isTaken.current) return false;
      isTaken.current = true;
      const refusal = await save();
      isTaken.current = refusal === null;
      setError(refusal?.message ?? null);
      return refusal === null;
    },
  };
}
