import type { ReactElement } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { GameTimer } from '@/features/game/game-timer';
import { Column, Row } from '@/ui/layout';
import { boardOf } from './boards';
import { TvLists } from './tv-lists';
import { TV, TvText, useTvScale } from './tv-parts';

/** Any game without a blind clock running: one big figure, the time played, and its lists. */
export function TvLedger(): ReactElement {
  const current = useCurrentGame();
  const scaled = useTvScale();
  const { game } = current;
  const { label, headline, lists } = boardOf(current);
  const timer = { fontSize: scaled(110), lineHeight: scaled(175) };
  return (
    <Column grow style={{ justifyContent: 'space-between' }}>
      <Row spread>
        <Column grow>
          <TvText size={48} variant="body" tone="muted">
            {label}
          </TvText>
          <TvText
            testID="headline"
            size={140}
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
      <TvLists key={game.status} lists={lists} height={640} mostRows={9} />
    </Column>
  );
}
