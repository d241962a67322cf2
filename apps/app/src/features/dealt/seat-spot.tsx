import type { Card } from '@homepoker/holdem/cards';
import Bot from 'lucide-react-native/icons/bot';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { Icon } from '@/ui/icon';
import { Text, type TextVariant } from '@/ui/text';
import { radius, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { figure } from '@/ui/words';
import { TABLE_COLOURS } from './colours';
import { Cards } from './playing-card';
import type { ShownSeat } from './seats';
import { SecondsLeft } from './seconds-left';

const AVATAR = 40;
const TUCKED = 8;
const PADDED = { paddingHorizontal: 5 };
export const PLATE_AND_STATUS = 56;

/** The room above a seat's plate: for an avatar, for small cards only, or for nothing. */
export const HEADS = { roomy: AVATAR - TUCKED, tight: 22, none: 0 } as const;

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

interface SeatSpotProps extends SeatExtras {
  readonly seat: ShownSeat;
  readonly width: number;
  readonly head: keyof typeof HEADS;
}

function Head({ seat, width, head, hasCards, winning }: SeatSpotProps): ReactElement | null {
  const styles = useStyles();
  const height = HEADS[head];
  if (seat.shownCards) {
    return (
      <Cards cards={seat.shownCards} width={width / 2 - 2} height={height - 2} winning={winning} />
    );
  }
  const backs = hasCards && seat.isPlaying && <Cards cards={[null, null]} width={12} />;
  if (head !== 'roomy') return backs || null;
  return (
    <View style={styles.tucked}>
      {seat.isBot ? (
        <View style={styles.bot}>
          <Icon glyph={Bot} tone="muted" size={22} />
        </View>
      ) : (
        <Avatar name={seat.name} url={seat.avatarUrl} size={AVATAR} />
      )}
      <View style={styles.backs}>{backs}</View>
    </View>
  );
}

export function SeatSpot(props: SeatSpotProps): ReactElement {
  const { seat, width, head, choice } = props;
  const styles = useStyles();
  const isChosen = choice?.chosen?.includes(seat.id);
  const plate = {
    style: [
      styles.plate,
      { width },
      seat.isToAct && styles.toAct,
      (isChosen || seat.status?.tone === 'up') && styles.winner,
    ],
    children: (
      <>
        <Text
          variant="small"
          tone={seat.status?.words === 'Folded' ? 'muted' : 'text'}
          numberOfLines={1}
          style={styles.name}
        >
          {seat.name}
        </Text>
        <Text figures variant="small" tone="muted" numberOfLines={1}>
          {figure(seat.chips)}
        </Text>
      </>
    ),
  };
  return (
    <View testID={`seat ${seat.name}`} style={styles.spot}>
      <View style={[styles.head, { height: HEADS[head] }]}>
        <Head {...props} />
      </View>
      <View>
        {choice?.offers(seat.id) ? (
          <Touchable
            {...plate}
            hitSlop={6}
            role={choice.chosen ? 'checkbox' : 'button'}
            aria-checked={isChosen}
            onPress={() => choice.onPress(seat.id)}
          />
        ) : (
          <View {...plate} />
        )}
        <View style={styles.button}>{seat.hasButton && <ButtonDisc />}</View>
      </View>
      <View style={[styles.status, { maxWidth: width + 24 }]}>
        <SeatStatusText {...props} variant="small" />
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  spot: { alignItems: 'center' },
  head: { justifyContent: 'flex-end', alignItems: 'center' },
  tucked: { marginBottom: -TUCKED },
  backs: { position: 'absolute', left: AVATAR - 8, bottom: TUCKED + 2 },
  bot: {
    width: AVATAR,
    height: AVATAR,
    alignItems: 'center',
    paddingTop: 5,
    borderRadius: radius.round,
    backgroundColor: theme.control,
  },
  plate: {
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: 10,
    backgroundColor: theme.page,
  },
  toAct: { borderWidth: 2, borderColor: theme.accent },
  winner: { borderWidth: 2, borderColor: theme.up },
  name: { fontWeight: '600', flexShrink: 0, maxWidth: '100%' },
  // Its own ground keeps it readable wherever the cloth's edge falls.
  status: { marginTop: 2, borderRadius: 8, backgroundColor: theme.page },
  button: { position: 'absolute', left: -5, bottom: -1, pointerEvents: 'none' },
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
