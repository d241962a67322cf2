import {
  balanceLeft,
  booksOf,
  type Entry,
  isCashOut,
  playerBooks,
  POINTS,
  ZERO,
} from '@homepoker/core';
import type { ReactElement, ReactNode } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { describeBalance, outlayLines, resultLines, type StatementLine } from './statement';

interface LineProps extends StatementLine {
  readonly isTotal?: boolean;
  readonly action?: ReactNode;
}

function Line({ title, detail, amount, isTotal, action }: LineProps): ReactElement {
  const styles = useStyles();
  const { currency } = useCurrentGame().game;
  return (
    <Row wrap testID="statement line" style={[styles.line, isTotal && styles.total]}>
      <Column style={styles.words}>
        <Text variant={isTotal ? 'strong' : 'body'}>{title}</Text>
        {detail && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      {action}
      <Money
        signed
        amount={amount}
        currency={currency}
        {...(isTotal ? { variant: 'heading' } : { variant: 'body', tone: 'text' })}
      />
    </Row>
  );
}

interface StatementSheetProps {
  readonly seatId: string;
  readonly onCorrect?: (cashOut: Entry) => void;
  readonly footer?: ReactNode;
  readonly onClose: () => void;
}

/** Every line that makes one player's figure. */
export function StatementSheet(props: StatementSheetProps): ReactElement {
  const { seatId, onCorrect, footer, onClose } = props;
  const current = useCurrentGame();
  const { game, nameOf } = current;
  const player = playerBooks(game, seatId);
  const isUncounted = player?.playing && booksOf(game).onTable !== 0;
  const outlays = outlayLines(seatId, current);
  const balance = balanceLeft(game, seatId);
  const isFinal = !isUncounted && game.currency !== POINTS;
  const toCome = game.tournament ? 'Prizes still to be won' : 'Chips still on the table';
  return (
    <Sheet
      title={isFinal ? describeBalance(seatId, balance, current) : nameOf(seatId)}
      subtitle={isUncounted ? `${toCome} are not in these figures` : 'Line by line'}
      onClose={onClose}
      footer={footer}
    >
      <Column tabIndex={0}>
        {resultLines(seatId, current).map(({ entry, ...line }, index) => (
          <Line
            key={index}
            {...line}
            action={
              onCorrect &&
              entry &&
              isCashOut(entry) && (
                <Button
                  kind="quiet"
                  label="Change"
                  spoken={`Change ${current.money(entry.amount)}`}
                  onPress={() => onCorrect(entry)}
                />
              )
            }
          />
        ))}
        <Line isTotal title={isUncounted ? 'So far' : 'Result'} amount={player?.result ?? ZERO} />
        {outlays.map((line, index) => (
          <Line key={index} {...line} />
        ))}
        {outlays.length > 0 && <Line isTotal title="Left to settle" amount={balance} />}
      </Column>
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  line: { justifyContent: 'flex-end', paddingVertical: space.s },
  total: { borderTopWidth: 1, borderColor: theme.line, marginBottom: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
}));
