import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PendingMark } from '@/features/shell/sync-status';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

export type RowTap = 'choices' | 'statement' | 'bustOut' | 'reenter' | 'rebuy';

// Only plain values and a stable function, so that a bust-out redraws one or two rows of 200.
export interface PlayerRowProps {
  readonly seatId: string;
  readonly name: string;
  readonly isMe: boolean;
  readonly isOut: boolean;
  readonly detail: string;
  readonly isPending: boolean;
  readonly opens: 'choices' | 'statement' | null;
  readonly main: 'bustOut' | 'reenter' | null;
  readonly offersRebuy: boolean;
  readonly onTap: (tap: RowTap, seatId: string) => void;
}

const LABELS = { bustOut: 'Bust out', reenter: 'Re-enter', rebuy: 'Rebuy' } as const;

export const PlayerRow = memo(function PlayerRow(props: PlayerRowProps): ReactElement {
  const { seatId, name, isMe, isOut, detail, isPending, opens, main, offersRebuy, onTap } = props;
  const button = (tap: keyof typeof LABELS): ReactElement => (
    // The key ends a press that began on Bust out before it turned into Re-enter.
    <Button
      key={tap}
      compact={offersRebuy}
      kind={tap === 'reenter' ? 'quiet' : 'plain'}
      label={LABELS[tap]}
      spoken={`${LABELS[tap]}: ${name}`}
      onPress={() => onTap(tap, seatId)}
    />
  );
  return (
    <ListRow
      testID={`player ${name}`}
      title={
        <Text variant="strong" tone={isOut ? 'muted' : 'text'} numberOfLines={2}>
          {name}
          {isMe && (
            <Text variant="caption" tone="muted">
              {' you'}
            </Text>
          )}
        </Text>
      }
      detail={
        <Row wrap gap="none" style={styles.detail}>
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
          {isPending && <PendingMark />}
        </Row>
      }
      onPress={opens ? () => onTap(opens, seatId) : undefined}
      actions={
        main && (
          <>
            {offersRebuy && button('rebuy')}
            {button(main)}
          </>
        )
      }
    />
  );
});

const styles = StyleSheet.create({ detail: { columnGap: space.s } });
