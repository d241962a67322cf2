import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { size } from '@/ui/theme';
import type { GoogleButtonProps } from './google-sign-in';

interface GoogleIdentity {
  initialize(config: {
    client_id: string;
    nonce: string;
    callback: (answer: { credential: string }) => void;
  }): void;
  renderButton(parent: HTMLElement, look: Record<string, string | number>): void;
}

declare const google: { accounts: { id: GoogleIdentity } } | undefined;

/** The button holds its nonce before it is pressed, so it is drawn again before that lapses. */
const REDRAW_MS = 10 * 60_000;

export function supportsGoogle(): boolean {
  return true;
}

async function loadLibrary(src: string): Promise<GoogleIdentity> {
  if (typeof google === 'undefined') {
    await new Promise((onload, onerror) =>
      document.head.append(
        Object.assign(document.createElement('script'), { src, onload, onerror }),
      ),
    );
  }
  if (!google) throw new Error("Google's library did not load");
  return google.accounts.id;
}

/** Google draws its button in a frame, where no tap can be stopped. Until then it is not contacted. */
export function GoogleButton(props: GoogleButtonProps): ReactElement {
  const { client, newNonce, attempt, standIn, isAllowed } = props;
  const holder = useRef<HTMLDivElement>(null);
  const [round, setRound] = useState(0);
  const [isDrawn, setIsDrawn] = useState(false);
  const redraw = (): void => setRound((count) => count + 1);

  const prepare = useEffectEvent(() => Promise.all([loadLibrary(client.scriptUrl), newNonce()]));
  const onToken = useEffectEvent((token: string) => {
    attempt(() => Promise.resolve({ provider: 'google', token }));
    redraw();
  });
  const onFailure = useEffectEvent((error: Error) => {
    setIsDrawn(false);
    attempt(() => Promise.reject(error));
  });
  useEffect(() => {
    const parent = holder.current;
    if (!isAllowed || !parent) return undefined;
    let isCurrent = true;
    prepare()
      .then(([library, nonce]) => {
        if (!isCurrent) return;
        library.initialize({
          client_id: client.webClientId,
          nonce,
          callback: ({ credential }) => onToken(credential),
        });
        const width = parent.clientWidth;
        library.renderButton(parent, { size: 'large', logo_alignment: 'center', width });
        setIsDrawn(true);
      })
      .catch((error: Error) => isCurrent && onFailure(error));
    const timer = setTimeout(redraw, REDRAW_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [isAllowed, round, client.webClientId]);

  const isShown = isAllowed && isDrawn;
  return (
    <div style={{ display: 'grid' }}>
      {!isShown && standIn(isAllowed ? redraw : () => attempt(() => Promise.resolve(null)))}
      {isAllowed && (
        <div
          ref={holder}
          // A frame whose colour scheme differs from its page's is painted on white.
          style={{
            display: 'grid',
            placeItems: 'center',
            colorScheme: 'light',
            overflow: 'hidden',
            height: isShown ? size.live : 0,
          }}
        />
      )}
    </div>
  );
}
