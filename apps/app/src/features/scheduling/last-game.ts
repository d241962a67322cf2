import { FORMER_PLAYER, type LastGame, lastGameOf, type Player } from '@homepoker/core';
import type { Table } from '@homepoker/protocol';
import { useSession, useSync } from '@/data/session';

/** The table's latest game, counting one that this device has yet to send. */
export function useLastGame(table: Table | undefined): LastGame | undefined {
  const { client } = useSession();
  const unsent = useSync(() => client.unsent);
  const local = [...new Set(unsent.map(({ gameId }) => gameId))].flatMap((gameId) => {
    const { game } = client.game(gameId);
    return game?.tableId === table?.id && game?.startedAt ? lastGameOf(game) : [];
  });
  const [last] = [...local, ...(table?.lastGames ?? [])].sort((a, b) => b.playedAt - a.playedAt);
  // Someone who has left the table is seated as a guest, and a guest cannot be dealt to.
  const canPlay = ({ id, name }: Player): boolean =>
    name !== FORMER_PLAYER &&
    (last?.setup.mode !== 'dealt' || table?.members.some((member) => member.id === id) === true);
  const players = last?.players.filter(canPlay) ?? [];
  return last && players.length > 0 ? { ...last, players } : undefined;
}
