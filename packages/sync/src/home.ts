import { type Debt, type GameSummary, openDebts, summarise } from '@homepoker/core';
import type { Command, Home } from '@homepoker/protocol';
import type { SyncClient } from './client.ts';

export interface LocalHome {
  readonly games: readonly GameSummary[];
  readonly debts: readonly Debt[];
}

function isMarkedPaid({ gameId, transferId }: Debt, unsent: readonly Command[]): boolean {
  const marks = unsent.flatMap((command) =>
    command.gameId === gameId &&
    command.action.type === 'markPaid' &&
    command.action.transferId === transferId
      ? [command.action.paid]
      : [],
  );
  return marks.at(-1) ?? false;
}

/** A mark on a debt that Home lists is shown from that list, since the held game may be older. */
function needsWholeGame({ gameId, action }: Command, debts: readonly Debt[]): boolean {
  if (action.type !== 'markPaid') return true;
  return (
    !action.paid &&
    !debts.some((debt) => debt.gameId === gameId && debt.transferId === action.transferId)
  );
}

/**
 * Home as the server last gave it, brought up to date with what this device has learnt or done
 * since. `askedAt` is when it was requested, by the device's own clock.
 */
export function overlayHome(
  home: Pick<Home, 'games' | 'debts'>,
  askedAt: number,
  client: SyncClient,
): LocalHome {
  const listed = new Map(home.games.map((line) => [line.id, line]));
  const newer = new Map(
    client.gameIds().flatMap((gameId) => {
      const { game, view, pending } = client.game(gameId);
      const line = listed.get(gameId);
      const isCurrent = line
        ? (view?.version ?? Infinity) >= line.version
        : (view?.receivedAt ?? Infinity) >= askedAt ||
          pending.some((command) => needsWholeGame(command, home.debts));
      return game && isCurrent ? [[gameId, game] as const] : [];
    }),
  );
  const isReplaced = (gameId: string): boolean => newer.has(gameId) || client.isGone(gameId);
  const games = [...newer.values()];
  return {
    games: [
      ...home.games.filter(({ id }) => !isReplaced(id)),
      ...games.map((game) => summarise(game, client.userId)),
    ],
    debts: [
      ...home.debts.filter(
        (debt) => !isReplaced(debt.gameId) && !isMarkedPaid(debt, client.unsent),
      ),
      ...games.flatMap((game) => openDebts(game, client.userId)),
    ],
  };
}
