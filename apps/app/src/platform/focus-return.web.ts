import { useEffect, useState } from 'react';

export function useFocusReturn(): void {
  // The web Modal looks only after a field inside it has taken the focus, which is too late.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (document.activeElement === document.body && opener instanceof HTMLButtonElement)
        opener.focus({ preventScroll: true });
    },
    [opener],
  );
}
