import type { Amount } from '@homepoker/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { GameMenu } from '@/features/game-menu/game-menu';
import { useCurrentGame, useGamePart } from '@/features/game/current-game';
import { GameTimer } from '@/features/game/game-timer';
import { LogColumn, UndoStrip } from '@/features/game/log';
import { describeStakes } from '@/features/game/wording';
import { countChipsNext } from '@/features/settle/count-sheet';
import { AppScreen } from '@/features/shell/app-screen';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Money } from '@/ui/money';
import type { ScreenProps } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { AddPlayerSheet } from './add-player-sheet';

interface LiveFigureProps {
  readonly label: string;
  readonly amount: Amount;
  readonly detail: string;
  readonly isAmiss?: boolean;
}

/** The game's one big figure, beside its timer. */
export function LiveFigure({ label, amount, detail, isAmiss }: LiveFigureProps): ReactElement {
  const { game } = useCurrentGame();
  return (
    <Row wrap spread style={{ alignItems: 'flex-end' }}>
      <Column>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Money testID="pot" variant="display" amount={amount} currency={game.currency} />
      </Column>
      <Column align="trailing" style={{ flexGrow: 1, flexShrink: 1, paddingBottom: 6 }}>
        <GameTimer game={game} variant="heading" />
        <Text variant="caption" tone={isAmiss ? 'down' : 'muted'} style={{ textAlign: 'right' }}>
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

/** The header, log and footer of a game being played. */
export function LiveFrame({
  pinned,
  children,
}: Pick<ScreenProps, 'pinned' | 'children'>): ReactElement {
  const { id, name, stakes, isHost, act } = useGamePart(({ game, ...current }) => ({
    id: game.id,
    name: game.name,
    stakes: describeStakes(game),
    isHost: current.isHost,
    act: current.act,
  }));
  const isWide = useIsWide();
  const [isAdding, setIsAdding] = useState(false);
  const settle = (): Promise<boolean> => {
    countChipsNext(id);
    return act({ type: 'settle' });
  };
  return (
    <AppScreen
      title={name}
      subtitle={stakes}
      actions={<GameMenu />}
      pinned={pinned}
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
      {children}
      {isHost && isAdding && <AddPlayerSheet onClose={() => setIsAdding(false)} />}
    </AppScreen>
  );
}
