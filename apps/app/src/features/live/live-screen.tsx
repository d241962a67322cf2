import { booksOf, magnitude } from '@homepoker/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { GameMenu } from '@/features/game-menu/game-menu';
import { useCurrentGame } from '@/features/game/current-game';
import { GameTimer } from '@/features/game/game-timer';
import { LogColumn, UndoStrip } from '@/features/game/log';
import { InviteButton } from '@/features/game/share-game';
import { describeStakes } from '@/features/game/wording';
import { countChipsNext } from '@/features/settle/count-sheet';
import { AppScreen } from '@/features/shell/app-screen';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { AddPlayerSheet } from './add-player-sheet';
import { PlayerRows } from './player-rows';
import { PlayerSheet } from './player-sheet';

function Pot(): ReactElement {
  const { game, money } = useCurrentGame();
  const { pot, onTable } = booksOf(game);
  return (
    <Row wrap spread style={{ alignItems: 'flex-end' }}>
      <Column>
        <Text variant="caption" tone="muted">
          Pot
        </Text>
        <Money testID="pot" variant="display" amount={pot} currency={game.currency} />
      </Column>
      <Column align="trailing" style={{ flexGrow: 1, paddingBottom: 6 }}>
        <GameTimer game={game} variant="heading" />
        <Text variant="caption" tone={onTable < 0 ? 'down' : 'muted'}>
          {money(magnitude(onTable))} {onTable < 0 ? 'more out than in' : 'on the table'}
        </Text>
      </Column>
    </Row>
  );
}

export function LiveScreen(): ReactElement {
  const { game, isHost, act } = useCurrentGame();
  const isWide = useIsWide();
  const [openSeatId, setOpenSeatId] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const settle = (): Promise<boolean> => {
    countChipsNext(game.id);
    return act({ type: 'settle' });
  };
  return (
    <AppScreen
      title={game.name}
      subtitle={describeStakes(game)}
      actions={
        <>
          <InviteButton />
          <GameMenu />
        </>
      }
      aside={isWide && <LogColumn />}
      footer={
        <>
          <UndoStrip />
          {isHost && (
            <Row>
              <Button grow icon={UserPlus} label="Add player" onPress={() => setIsAdding(true)} />
              <Button grow kind="gold" label="Settle up" onPress={settle} />
            </Row>
          )}
        </>
      }
    >
      <Pot />
      <PlayerRows onOpen={setOpenSeatId} />
      {isHost && openSeatId && (
        <PlayerSheet seatId={openSeatId} onClose={() => setOpenSeatId(null)} />
      )}
      {isHost && isAdding && <AddPlayerSheet onClose={() => setIsAdding(false)} />}
    </AppScreen>
  );
}
