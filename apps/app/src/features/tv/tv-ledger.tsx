import {
  booksOf,
  formatSigned,
  gameDate,
  minus,
  type PlayerBooks,
  standingsOf,
} from '@homepoker/core';
import type { ReactElement } from 'react';
import { type CurrentGame, useCurrentGame } from '@/features/game/current-game';
import { GameTimer } from '@/features/game/game-timer';
import { ordinal } from '@/features/tournament/place-name';
import { describeWinner } from '@/features/tournament/words';
import { locale } from '@/platform/locale';
import { Column, Row } from '@/ui/layout';
import { formatInstant } from '@/ui/time';
import { count } from '@/ui/words';
import { TV, TvText, useTvScale } from './tv-parts';
import { TvPeople, type TvPerson } from './tv-people';

interface Board {
  readonly label: string;
  readonly headline: string;
  readonly people: readonly TvPerson[];
}

function beforeStart({ game, nameOf }: CurrentGame): Board {
  if (game.status === 'cancelled') return { label: '', headline: 'Cancelled', people: [] };
  const going = game.seats.filter(({ rsvp }) => rsvp === 'yes');
  return {
    label: `${count(going.length, 'player')} going`,
    headline:
      game.scheduledAt === null
        ? 'Starting soon'
        : formatInstant(gameDate(game), 'weekdayTime', game.timeZone),
    people: going.map(({ id }) => ({ id, name: nameOf(id), figure: '', tone: 'text' })),
  };
}

function finishers(current: CurrentGame): Board {
  const { game, nameOf, money } = current;
  const { players, pool } = standingsOf(game);
  const paidOut = new Map(booksOf(game).players.map(({ seat, moneyOut }) => [seat.id, moneyOut]));
  const bounties = minus(booksOf(game).pot, pool);
  const placed = [...players.values()].sort((a, b) => (a.place ?? 0) - (b.place ?? 0));
  return {
    label: `${money(pool)} in prizes${bounties > 0 ? ` and ${money(bounties)} in bounties` : ''}`,
    headline: describeWinner(current),
    people: placed.map(({ seatId, place }) => {
      const won = paidOut.get(seatId);
      return {
        id: seatId,
        name: `${ordinal(place ?? 1)}  ${nameOf(seatId)}`,
        figure: won ? money(won) : '',
        tone: 'accent',
      };
    }),
  };
}

function ledger({ game, nameOf, money }: CurrentGame): Board {
  const { players, pot, onTable } = booksOf(game);
  const isLive = game.status === 'live';
  const isBox = game.type === 'diwali' && isLive;
  const isBalanced = !isLive && onTable === 0;
  const standing = ({
    moneyIn,
    result,
    playing,
  }: PlayerBooks): Pick<TvPerson, 'figure' | 'tone'> =>
    playing && !isBalanced
      ? { figure: `${money(moneyIn)} in`, tone: 'muted' }
      : {
          figure: formatSigned(result, game.currency, locale),
          tone: (result > 0 && 'up') || (result < 0 && 'down') || 'muted',
        };
  const inOrder = isBalanced ? [...players].sort((a, b) => b.result - a.result) : players;
  return {
    label: isBox ? 'In the box' : 'Pot',
    headline: money(isBox ? onTable : pot),
    people: inOrder.map((player) => ({
      id: player.seat.id,
      name: nameOf(player.seat.id),
      ...standing(player),
    })),
  };
}

function boardOf(current: CurrentGame): Board {
  if (current.game.startedAt === null) return beforeStart(current);
  return current.game.tournament ? finishers(current) : ledger(current);
}

/** Any game without a blind clock running: one big figure, the time played, and the people. */
export function TvLedger(): ReactElement {
  const current = useCurrentGame();
  const scaled = useTvScale();
  const { game } = current;
  const { label, headline, people } = boardOf(current);
  const timer = { fontSize: scaled(110), lineHeight: scaled(189) };
  return (
    <Column grow style={{ gap: scaled(36) }}>
      <Row spread>
        <Column grow>
          <TvText size={48} variant="body" tone="muted">
            {label}
          </TvText>
          <TvText
            testID="headline"
            size={180}
            within={TV.width - 2 * TV.margin - 520}
            variant="display"
            tone="accent"
          >
            {headline}
          </TvText>
        </Column>
        {game.startedAt !== null && (
          <Column align="trailing">
            <TvText size={48} variant="body" tone="muted">
              Time played
            </TvText>
            <GameTimer game={game} variant="display" allowFontScaling={false} style={timer} />
          </Column>
        )}
      </Row>
      <TvPeople people={people} />
    </Column>
  );
}
