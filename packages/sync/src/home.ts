import {
  type Debt,
  debtAfter,
  type GameSummary,
  isMark,
  openDebts,
  summarise,
} from '@homepoker/core';
import type { Command, Home } from '@homepoker/protocol';
import type { SyncClient } from './client.ts';

export interface LocalHome {
  readonly games: readonly GameSummary[];
  readonly debts: readonly Debt[];
}

function isAbout({ gameId, action }: Command, debt: Debt): boolean {
  return gameId === debt.gameId && isMark(action) && action.transferId === debt.transferId;
}

function afterUnsentMarks(debt: Debt, unsent: readonly Command[]): Debt | null {
  const actions = unsent.filter((command) => isAbout(command, debt)).map(({ action }) => action);
  return debtAfter(debt, actions.filter(isMark));
}

/** A mark on a debt that Home lists is shown from that list, since the held game may be older. */
function needsWholeGame(command: Command, debts: readonly Debt[]): boolean {
  const { action } = command;
  if (action.type === 'markPaid' && action.paid) return false;
  return !debts.some((debt) => isAbout(command, debt));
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
      ...home.debts
        .filter(({ gameId }) => !isReplaced(gameId))
        .flatMap((debt) => afterUnsentMarks(debt, client.unsent) ?? []),
      ...games.flatMap((game) => openDebts(game, client.userId)),
    ],
  };
}
