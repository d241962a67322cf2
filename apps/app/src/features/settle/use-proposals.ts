import { type Game, type ProposedPayment, proposePayments } from '@homepoker/core';
import { useEffect, useEffectEvent, useState } from 'react';

export interface Proposals {
  readonly standard: readonly ProposedPayment[];
  readonly banker: readonly ProposedPayment[];
  /** Null for a moment: it is a search, so it waits until the screen has been drawn. */
  readonly fewest: readonly ProposedPayment[] | null;
}

export function useProposals(game: Game): Proposals {
  const standard = proposePayments(game, 'standard');
  // The standard plan changes exactly when what is left to settle does.
  const key = JSON.stringify(standard);
  const [found, setFound] = useState<{ key: string; payments: ProposedPayment[] } | null>(null);
  const search = useEffectEvent(() => setFound({ key, payments: proposePayments(game, 'fewest') }));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => search());
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [key]);
  return {
    standard,
    banker: proposePayments(game, 'banker'),
    fewest: found?.key === key ? found.payments : null,
  };
}

export function paymentsSaved({ standard, fewest }: Proposals): number {
  return standard.length - (fewest ?? standard).length;
}
