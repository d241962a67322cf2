import { useEffect, useState } from 'react';

function withAncestors(element: Element | null): HTMLElement[] {
  return element instanceof HTMLElement ? [element, ...withAncestors(element.parentElement)] : [];
}

export function useFocusReturn(): void {
  // The web Modal looks only after a field inside it has taken the focus, which is too late.
  const [path] = useState(() => withAncestors(document.activeElement));
  useEffect(
    () => () => {
      const [opener] = path;
      if (document.activeElement !== document.body || !(opener instanceof HTMLButtonElement))
        return;
      if (opener.isConnected) return opener.focus({ preventScroll: true });
      // A bust-out takes its own button away. Tab goes on from there, and Enter presses nothing.
      const place = path.find(({ isConnected }) => isConnected);
      if (!place) return;
      if (!place.hasAttribute('tabindex')) place.tabIndex = -1;
      place.focus({ preventScroll: true });
      place.blur();
    },
    [path],
  );
}
