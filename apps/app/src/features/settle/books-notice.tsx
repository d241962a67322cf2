import { booksOf, discrepancyFault, uncountedPlayers } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { locale } from '@/platform/locale';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { count, dotted } from '@/ui/words';
import { FixSheet } from './fix-sheet';

export function BooksNotice(): ReactElement {
  const { game, isHost, money } = useCurrentGame();
  const [isFixing, setIsFixing] = useState(false);
  const books = booksOf(game);
  const totals = `${money(books.pot)} in, ${money(books.cashedOut)} out`;
  const fault = discrepancyFault(game, locale);
  const missing = uncountedPlayers(books).length;
  const isBox = game.type === 'diwali';
  if (isFixing && !fault) setIsFixing(false);
  if (!fault) {
    return (
      <Notice tone="up" title={isBox ? 'The box is empty' : 'The books balance'} detail={totals} />
    );
  }
  if (missing > 0 && books.onTable > 0) {
    return (
      <Notice
        tone="pending"
        title={`${money(books.onTable)} left to count`}
        detail={dotted(`${count(missing, 'cash-out')} to go`, totals)}
      />
    );
  }
  if (isBox) {
    const detail = isHost ? 'Record what each winner takes.' : totals;
    return <Notice tone="pending" title={fault.message} detail={detail} />;
  }
  const advice =
    missing > 0
      ? `${count(missing, 'player is', 'players are')} still to count.`
      : 'Tap a player to correct a cash-out.';
  return (
    <>
      <Notice
        tone="down"
        title={fault.message}
        detail={isHost ? `${totals}. ${advice}` : totals}
        action={
          isHost &&
          game.type === 'cash' && (
            <Button
              kind="quiet"
              label="Fix"
              spoken="Fix the books"
              onPress={() => setIsFixing(true)}
            />
          )
        }
      />
      {isFixing && <FixSheet onClose={() => setIsFixing(false)} />}
    </>
  );
}
