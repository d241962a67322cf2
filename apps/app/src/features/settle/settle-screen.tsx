import { booksOf, type EndGame, endGameAsShown, uncountedPlayers } from '@homepoker/core';
import { type ReactElement, useEffect, useState } from 'react';
import { GuestRows } from '@/features/diwali/guest-rows';
import { useGuestSearch } from '@/features/diwali/guest-search';
import { GameMenu } from '@/features/game-menu/game-menu';
import { useCurrentGame } from '@/features/game/current-game';
import { UndoStrip } from '@/features/game/log';
import { describeLength } from '@/features/game/wording';
import { AddCost } from '@/features/outlays/add-cost';
import { OutlayList } from '@/features/outlays/outlay-list';
import { MyBalance } from '@/features/player/my-balance';
import { AppScreen } from '@/features/shell/app-screen';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Row } from '@/ui/layout';
import { useIsWide } from '@/ui/theme';
import { hideToast, showToast } from '@/ui/toast';
import { count, dotted } from '@/ui/words';
import { BooksNotice } from './books-notice';
import { countChipsNext, CountSheet, shouldCountChips } from './count-sheet';
import { Proposal, whyNoPayments } from './proposal';
import { Results } from './results';

// More results than this would push the payments far down a phone's screen.
const MOST_ABOVE_PAYMENTS = 9;

function EndGameSheet({
  shown,
  onClose,
}: {
  readonly shown: EndGame;
  readonly onClose: () => void;
}): ReactElement {
  const { game, attempt } = useCurrentGame();
  const [error, setError] = useState<string>();
  const payments = shown.payments.length;
  return (
    <ConfirmSheet
      title="End the game?"
      message={`The results become final. ${payments > 0 ? `${count(payments, 'payment stays', 'payments stay')} open until marked paid.` : whyNoPayments(game)}`}
      confirm={{
        kind: 'gold',
        label: 'End game',
        onPress: async () => setError((await attempt(shown))?.message),
      }}
      error={error}
      onClose={onClose}
    />
  );
}

export function SettleScreen(): ReactElement {
  const { game, isHost, act, check } = useCurrentGame();
  const books = booksOf(game);
  const uncounted = uncountedPlayers(books);
  const paymentsLead =
    !useIsWide() && books.onTable === 0 && books.players.length > MOST_ABOVE_PAYMENTS;
  // Anyone may take from the box, so the host keeps the whole guest list until it is empty.
  const isEmptyingBox = isHost && game.type === 'diwali' && books.onTable > 0;
  const { search, field } = useGuestSearch();
  const [isCounting, setIsCounting] = useState(() => shouldCountChips(game.id));
  const [ending, setEnding] = useState<EndGame | null>(null);
  useEffect(() => countChipsNext(null), []);
  // A reason why the game cannot end is out of date once the difference changes.
  useEffect(() => hideToast, [books.onTable]);
  if (isCounting && uncounted.length === 0) setIsCounting(false);

  function askToEnd(): void {
    const shown = endGameAsShown(game);
    const refusal = check(shown);
    if (refusal)
      return showToast({ tone: 'down', title: `The game cannot end yet. ${refusal.message}` });
    hideToast();
    setEnding(shown);
  }

  return (
    <AppScreen
      title="Settle up"
      subtitle={dotted(game.name, describeLength(game))}
      actions={<GameMenu />}
      pinned={isEmptyingBox && field}
      aside={
        !isEmptyingBox && (
          <>
            {!paymentsLead && <Proposal />}
            <OutlayList />
            <AddCost />
          </>
        )
      }
      footer={
        <>
          <UndoStrip />
          {isHost && (
            <Row>
              <Button grow label="Keep playing" onPress={() => act({ type: 'keepPlaying' })} />
              {uncounted.length > 0 && books.onTable > 0 ? (
                <Button
                  grow
                  kind="gold"
                  label="Enter cash-outs"
                  onPress={() => setIsCounting(true)}
                />
              ) : (
                <Button grow kind="gold" label="End game" onPress={askToEnd} />
              )}
            </Row>
          )}
        </>
      }
    >
      <BooksNotice />
      {!isHost && <MyBalance />}
      {paymentsLead && <Proposal />}
      {isEmptyingBox ? <GuestRows search={search} /> : <Results />}
      {isHost && isCounting && (
        <CountSheet uncounted={uncounted} onClose={() => setIsCounting(false)} />
      )}
      {ending && <EndGameSheet shown={ending} onClose={() => setEnding(null)} />}
    </AppScreen>
  );
}
