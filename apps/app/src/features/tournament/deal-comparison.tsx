import { standingsOf } from '@homepoker/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentGame } from '@/features/game/current-game';
import { Segmented } from '@/ui/choices';
import { Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { hasLargeText, space, themedStyles } from '@/ui/theme';
import { type DealDraft, WAYS } from './deal-draft';

/** The three suggestions side by side, each under the button that takes it. */
export function DealComparison({ draft }: { readonly draft: DealDraft }): ReactElement {
  const styles = useStyles();
  const { game, nameOf, money } = useCurrentGame();
  const chosen = draft.edited ? null : draft.way;
  return (
    <Section title="Suggested shares">
      <Segmented
        label="Split by"
        options={WAYS.map((way) => ({ value: way, label: way }))}
        value={chosen}
        onChange={(way) => way && draft.change({ way, edited: null })}
      />
      {standingsOf(game).stillIn.map((seatId, index) => (
        <View key={seatId} testID={`suggested ${nameOf(seatId)}`} style={styles.line}>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {nameOf(seatId)}
          </Text>
          <Row wrap gap="none">
            {WAYS.map((way) => {
              const amount = draft.suggestions[way]?.[index];
              const shown = amount === undefined ? '–' : money(amount);
              return (
                <Text
                  key={way}
                  figures
                  variant="label"
                  tone={way === chosen ? 'accent' : 'text'}
                  style={hasLargeText() ? styles.stacked : styles.cell}
                >
                  {hasLargeText() ? `${way}: ${shown}` : shown}
                </Text>
              );
            })}
          </Row>
        </View>
      ))}
    </Section>
  );
}

const useStyles = themedStyles((theme) => ({
  line: { paddingBottom: space.s, borderBottomWidth: 1, borderColor: theme.line },
  cell: { flex: 1, textAlign: 'center' },
  stacked: { width: '100%' },
}));
