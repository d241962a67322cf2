import { type Action, feltedPlayers, feltOf, type Game } from '@homepoker/core';
import { chipsBehind, isInHand, tableSeat } from '@homepoker/holdem';
import type { ReactElement } from 'react';
import type { CurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { noteUncovered } from '@/ui/steady';

const ROOM_FOR_A_NAME = { flex: 1, minWidth: 130 };

export function isBroke(game: Game, seatId: string): boolean {
  const { table } = feltOf(game);
  if (!tableSeat(table, seatId) || isInHand(table.hand, seatId)) return false;
  return chipsBehind(table, seatId) === 0;
}

/** Whose rebuys play is waiting for: those who go out without one, or a cash game's last opponents. */
export function awaitedRebuyers(game: Game): string[] {
  if (game.tournament) return feltedPlayers(game).map(({ seatId }) => seatId);
  const seatIds = feltOf(game).table.seats.map(({ id }) => id);
  const broke = seatIds.filter((seatId) => isBroke(game, seatId));
  return seatIds.length - broke.length < 2 ? broke : [];
}

/** A button for each of these rebuys that this user can record now, or null for none. */
export function rebuyButtons(
  { game, mySeat, money, check, act }: CurrentGame,
  seatIds: readonly string[],
  nameOf: (seatId: string) => string,
): ReactElement[] | null {
  const rebuy = (seatId: string): Action =>
    game.tournament
      ? { type: 'topUp', seatId, kind: 'rebuy' }
      : { type: 'rebuy', seatId, multiplier: 1 };
  const offered = seatIds.filter((seatId) => !check(rebuy(seatId)));
  if (offered.length === 0) return null;
  return offered.map((seatId) => (
    <Row key={seatId} style={ROOM_FOR_A_NAME}>
      <Button
        grow
        label={seatId === mySeat?.id ? 'Rebuy' : `Rebuy ${nameOf(seatId)}`}
        note={money(game.tournament?.rebuy?.price ?? game.buyIn)}
        onPress={() => {
          noteUncovered();
          return act(rebuy(seatId));
        }}
      />
    </Row>
  ));
}
