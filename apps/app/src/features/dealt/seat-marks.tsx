import type { Card } from '@homepoker/holdem/cards';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type TextVariant } from '@/ui/text';
import { radius, themedStyles } from '@/ui/theme';
import { TABLE_COLOURS } from './colours';
import type { ShownSeat } from './seats';
import { SecondsLeft } from './seconds-left';

const PADDED = { paddingHorizontal: 5 };

/** Lets seats be tapped: to open a player, or to tick the winners of a pot. */
export interface SeatChoice {
  readonly offers: (seatId: string) => boolean;
  readonly chosen?: readonly string[];
  readonly onPress: (seatId: string) => void;
}

export interface SeatExtras {
  readonly hasCards: boolean;
  readonly turnEndsAt?: number | null;
  readonly winning: readonly Card[];
  readonly choice?: SeatChoice;
}

export function ButtonDisc(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label="Has the button" style={styles.disc}>
      <Text variant="label" tone="onGold" allowFontScaling={false} style={styles.discLetter}>
        D
      </Text>
    </View>
  );
}

interface StatusProps extends Pick<SeatExtras, 'turnEndsAt' | 'choice'> {
  readonly seat: ShownSeat;
  readonly variant: TextVariant;
}

export function SeatStatusText({
  seat,
  turnEndsAt,
  choice,
  variant,
}: StatusProps): ReactElement | null {
  const { id, status, isToAct } = seat;
  const shown = choice?.chosen?.includes(id)
    ? ({ words: 'Winner', tone: 'up' } as const)
    : (status ?? (isToAct && !turnEndsAt ? ({ words: 'To act', tone: 'accent' } as const) : null));
  const endsAt = isToAct && turnEndsAt;
  if (!shown && !endsAt) return null;
  return (
    <Text figures variant={variant} tone={shown?.tone} numberOfLines={1} style={PADDED}>
      {shown?.words}
      {shown && endsAt ? ' · ' : ''}
      {endsAt ? <SecondsLeft variant={variant} endsAt={endsAt} /> : null}
    </Text>
  );
}

const useStyles = themedStyles((theme) => ({
  disc: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: radius.round,
    backgroundColor: TABLE_COLOURS.cardFace,
  },
  discLetter: { fontSize: 10, lineHeight: 14 },
}));
