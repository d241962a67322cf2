import {
  type Action,
  booksOf,
  type Count,
  type Entry,
  isCashOut,
  playerBooks,
  ZERO,
} from '@homepoker/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { CountPad } from '@/features/chip-count/count-pad';
import { useCount } from '@/features/chip-count/use-count';
import { useCurrentGame } from '@/features/game/current-game';
import { AmountPad, useTypedAmount } from '@/ui/amount-pad';
import { Button } from '@/ui/button';
import { ChipChoice, type Option, Segmented } from '@/ui/choices';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { hasLargeText } from '@/ui/theme';
import { count, dotted } from '@/ui/words';

type Mode = 'cashOut' | 'takeSome' | 'correct' | 'buyIn' | 'missedRebuy';

const CORRECT: Option<Mode> = { value: 'correct', label: 'Fix cash-out' };
const BUY_IN: Option<Mode> = { value: 'buyIn', label: 'Buy in' };
const WHILE_PLAYING: readonly Option<Mode>[] = [
  { value: 'cashOut', label: 'Cash out' },
  { value: 'takeSome', label: 'Take some' },
  BUY_IN,
];
const AFTER_PLAY: readonly Option<Mode>[] = [
  CORRECT,
  { value: 'missedRebuy', label: 'Missed rebuy' },
];
const AFTER_LEAVING: readonly Option<Mode>[] = [
  ...AFTER_PLAY,
  { value: 'buyIn', label: 'Buy back in' },
];

const SAVE_LABELS: Record<Mode, string> = {
  cashOut: 'Save cash-out',
  takeSome: 'Save part cash-out',
  correct: 'Save correction',
  buyIn: 'Save buy-in',
  missedRebuy: 'Save rebuy',
};

interface AmountsSheetProps {
  readonly seatId: string;
  /** Opens straight on this cash-out's correction. */
  readonly correcting?: Entry;
  /** A button beside Save. */
  readonly other: ReactNode;
  readonly onClose: () => void;
}

/** Any amount in or out for one player of a cash game. */
export function AmountsSheet({
  seatId,
  correcting,
  other,
  onClose,
}: AmountsSheetProps): ReactElement {
  const { game, nameOf, money, attempt } = useCurrentGame();
  const player = playerBooks(game, seatId);
  // Fixed when the sheet opens, so that an entry from another device cannot change what Save means.
  const [{ modes, cashOuts }] = useState(() => {
    if (correcting) return { modes: [CORRECT], cashOuts: [correcting] };
    if (!player) return { modes: [BUY_IN], cashOuts: [] };
    const onceOut = game.status === 'live' ? AFTER_LEAVING : AFTER_PLAY;
    return {
      modes: player.playing ? WHILE_PLAYING : onceOut,
      cashOuts: player.cashOuts.filter(isCashOut),
    };
  });
  const [wrong, setWrong] = useState(cashOuts.at(-1));
  const [mode, setMode] = useState<Mode>(modes[0]?.value ?? 'buyIn');
  const counted = useCount(game);
  const bought = useTypedAmount(game.currency, game.buyIn);

  const moneyOut = (out: Count): Action =>
    mode === 'correct' && wrong
      ? { type: 'correctCashOut', entryId: wrong.id, ...out }
      : { type: 'cashOut', seatId, ...out, playsOn: mode === 'takeSome' };
  const isMoneyIn = mode === 'buyIn' || mode === 'missedRebuy';
  const submit = (): Promise<boolean> =>
    isMoneyIn
      ? bought.submit((amount) => attempt({ type: mode, seatId, amount }))
      : counted.submit((out) => attempt(moneyOut(out)));
  const save = async (): Promise<unknown> => (await submit()) && onClose();

  const hints: Record<Mode, string> = {
    cashOut: `${money(booksOf(game).onTable)} is on the table`,
    takeSome: 'They take this off the table and play on',
    correct: `Replaces the cash-out of ${money(wrong?.amount ?? ZERO)}`,
    buyIn: 'Type any amount, or save the usual buy-in',
    missedRebuy: 'Bought before cashing out, and never entered',
  };
  const pad = { label: 'Amount', hint: hints[mode], onEnter: save };
  return (
    <Sheet
      title={nameOf(seatId)}
      subtitle={dotted(
        `${money(player?.moneyIn ?? ZERO)} in`,
        count(player?.buyIns ?? 0, 'buy-in'),
        player && player.cashOuts.length > 0 && `${money(player.moneyOut)} out`,
      )}
      onClose={onClose}
      footer={
        <Row wrap={hasLargeText()}>
          {other}
          <Button grow kind="gold" label={SAVE_LABELS[mode]} onPress={save} />
        </Row>
      }
    >
      {modes.length > 1 && (
        <Segmented label="Kind of entry" options={modes} value={mode} onChange={setMode} />
      )}
      {mode === 'correct' && cashOuts.length > 1 && (
        <ChipChoice
          label="Cash-out to correct"
          options={cashOuts.map((entry) => ({ value: entry, label: money(entry.amount) }))}
          value={wrong}
          onChange={setWrong}
        />
      )}
      {isMoneyIn ? (
        <AmountPad {...pad} typed={bought} />
      ) : (
        <CountPad key={mode} {...pad} typed={counted} hintsAtTable={mode === 'cashOut'} />
      )}
    </Sheet>
  );
}
