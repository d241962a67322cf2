import { isIllegal, type Move, takeBack, turnOf } from '@homepoker/holdem';
import { BOARD_SIZES, isShowdown } from '@homepoker/holdem/cards';
import type { DealtView } from '@homepoker/protocol';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useSession, useSync } from '@/data/session';
import { hideToast, showToast } from '@/ui/toast';
import { useReducedMotion } from './appear';

const RUN_OUT_CARD_MS = 600;

export interface Dealer {
  /** Undefined until the server has answered. */
  readonly view: DealtView | 'gone' | undefined;
  readonly isCutOff: boolean;
  /** A request is on its way. */
  readonly isBusy: boolean;
  /** Shows the view that a request returns, or why it failed. Resolves to whether it worked. */
  readonly send: (request: Promise<DealtView>) => Promise<boolean>;
  readonly move: (move: Move) => Promise<boolean>;
  readonly sitOut: (sittingOut: boolean) => Promise<boolean>;
}

/** After an all-in, turns the rest of the board a card at a time, and holds back who won. */
function useRunOut(view: Dealer['view']): Dealer['view'] {
  const isStill = useReducedMotion();
  const [turned, setTurned] = useState({ handNo: 0, cards: 0 });
  const shared = typeof view === 'object' ? view.shared : null;
  const hand = shared?.table.hand;
  const handNo = hand && !isStill && isShowdown(hand.betting) ? hand.no : null;
  const size =
    BOARD_SIZES[hand?.betting.street ?? 'river'] + (turned.handNo === handNo ? turned.cards : 0);
  const isRunning = handNo !== null && size < BOARD_SIZES.river;
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setTurned((was) => ({ handNo, cards: (was.handNo === handNo ? was.cards : 0) + 1 })),
      RUN_OUT_CARD_MS,
    );
    return () => clearInterval(timer);
  }, [isRunning, handNo]);

  if (!isRunning || typeof view !== 'object' || !shared?.cards) return view;
  const table = takeBack(shared.table);
  if (isIllegal(table)) return view;
  const cards = { ...shared.cards, board: shared.cards.board.slice(0, size) };
  return { ...view, shared: { ...shared, table, cards } };
}

export function useDealer(dealerId: string): Dealer {
  const { client, api } = useSession();
  const follow = useCallback(
    (listener: () => void) => client.dealt.follow(dealerId, listener),
    [client, dealerId],
  );
  const view = useSyncExternalStore(follow, () => client.dealt.get(dealerId));
  const isCutOff = useSync(
    ({ connection }) => connection === 'offline' || connection === 'signedOut',
  );
  const [isBusy, setIsBusy] = useState(false);
  const params = { dealerId };

  async function send(request: Promise<DealtView>): Promise<boolean> {
    setIsBusy(true);
    try {
      client.dealt.receive(await request);
      // An earlier failure's message would cover the player's cards.
      hideToast();
      return true;
    } catch (error) {
      showToast({ tone: 'down', title: (error as Error).message });
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  return {
    view: useRunOut(view),
    isCutOff,
    isBusy,
    send,
    move: async (move) =>
      typeof view === 'object' &&
      send(
        api('POST /api/dealt/:dealerId/moves', {
          params,
          body: { ...turnOf(view.shared.table), move },
        }),
      ),
    sitOut: (sittingOut) =>
      send(api('PUT /api/dealt/:dealerId/sitting-out', { params, body: { sittingOut } })),
  };
}
