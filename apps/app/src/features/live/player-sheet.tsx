import { type Action, type Amount, booksOf, ZERO } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { AmountPad, useTypedAmount } from '@/ui/amount-pad';
import { Button } from '@/ui/button';
import { type Option, Segmented } from '@/ui/choices';
import { Sheet } from '@/ui/sheet';
import { count, dotted } from '@/ui/words';

type Mode = 'cashOut' | 'takeSome' | 'correct' | 'buyIn';

const WHILE_PLAYING: readonly Option<Mode>[] = [
  { value: 'cashOut', label: 'Cash out' },
  { value: 'takeSome', label: 'Take some' },
  { value: 'buyIn', label: 'Buy in' },
];
const AFTER_LEAVING: readonly Option<Mode>[] = [
  { value: 'correct', label: 'Correct cash-out' },
  { value: 'buyIn', label: 'Buy back in' },
];
const BEFORE_PLAYING: readonly Option<Mode>[] = [{ value: 'buyIn', label: 'Buy in' }];

const SAVE_LABELS: Record<Mode, string> = {
  cashOut: 'Save cash-out',
  takeSome: 'Save part cash-out',
  correct: 'Save correction',
  buyIn: 'Save buy-in',
};

interface PlayerSheetProps {
  readonly seatId: string;
  readonly onClose: () => void;
}

/** Any amount in or out for one player. */
export function PlayerSheet({ seatId, onClose }: PlayerSheetProps): ReactElement {
  const { game, nameOf, money, attempt } = useCurrentGame();
  const books = booksOf(game);
  const player = books.players.find(({ seat }) => seat.id === seatId);
  // Fixed when the sheet opens, so that an entry from another device cannot change what Save means.
  const [{ modes, lastCashOut }] = useState(() => ({
    modes: player ? (player.playing ? WHILE_PLAYING : AFTER_LEAVING) : BEFORE_PLAYING,
    lastCashOut: player?.cashOuts.at(-1),
  }));
  const [mode, setMode] = useState<Mode>(modes[0]?.value ?? 'buyIn');
  const typed = useTypedAmount(game.currency, mode === 'buyIn' ? game.buyIn : null);

  const actionFor = (amount: Amount): Action => {
    if (mode === 'buyIn') return { type: 'buyIn', seatId, amount };
    if (mode === 'correct' && lastCashOut)
      return { type: 'correctCashOut', entryId: lastCashOut.id, amount };
    return { type: 'cashOut', seatId, amount, playsOn: mode === 'takeSome' };
  };
  const save = async (): Promise<unknown> =>
    (await typed.submit((amount) => attempt(actionFor(amount)))) && onClose();

  const hints: Record<Mode, string> = {
    cashOut: `${money(books.onTable)} is on the table.`,
    takeSome: 'They take this off the table and play on.',
    correct: `Replaces the cash-out of ${money(lastCashOut?.amount ?? ZERO)}.`,
    buyIn: 'Type any amount, or save the usual buy-in.',
  };
  return (
    <Sheet
      title={nameOf(seatId)}
      subtitle={dotted(
        `${money(player?.moneyIn ?? ZERO)} in`,
        count(player?.buyIns ?? 0, 'buy-in'),
      )}
      onClose={onClose}
      footer={<Button kind="gold" label={SAVE_LABELS[mode]} onPress={save} />}
    >
      {modes.length > 1 && (
        <Segmented label="Kind of entry" options={modes} value={mode} onChange={setMode} />
      )}
      <AmountPad key={mode} label="Amount" typed={typed} hint={hints[mode]} onEnter={save} />
    </Sheet>
  );
}
