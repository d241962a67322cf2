import Bot from 'lucide-react-native/icons/bot';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { figure } from '@/ui/words';
import { Cards } from './playing-card';
import { ButtonDisc, type SeatExtras, SeatStatusText } from './seat-marks';
import type { ShownSeat } from './seats';

const AVATAR = 40;
const TUCKED = 8;
export const PLATE_AND_STATUS = 56;

/** The room above a seat's plate: for an avatar, for small cards only, or for nothing. */
export const HEADS = { roomy: AVATAR - TUCKED, tight: 22, none: 0 } as const;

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
  const backs = hasCards && seat.isPlaying && <Cards cards={[null, null]} width={11} />;
  if (head !== 'roomy') return backs || null;
  return (
    <View style={styles.tucked}>
      {seat.isBot ? (
        <View style={styles.bot}>
          <Icon glyph={Bot} tone="muted" size={22} />
        </View>
      ) : (
        <Avatar {...seat.avatar} size={AVATAR} />
      )}
      <View style={styles.backs}>{backs}</View>
    </View>
  );
}

export function SeatSpot(props: SeatSpotProps): ReactElement {
  const { seat, width, head, choice } = props;
  const styles = useStyles();
  const isChosen = choice?.chosen?.includes(seat.id);
  const isCandidate = choice?.chosen !== undefined && choice.offers(seat.id);
  const isWinner = isChosen || seat.status?.tone === 'up';
  const spot = {
    testID: `seat ${seat.name}`,
    style: styles.spot,
    children: (
      <>
        <View style={[styles.head, { height: HEADS[head] }]}>
          <Head {...props} />
        </View>
        <View
          style={[
            styles.plate,
            { width },
            seat.isToAct && styles.toAct,
            isCandidate && !isChosen && styles.candidate,
            isWinner && styles.winner,
          ]}
        >
          <Text
            variant="small"
            tone={seat.hasFolded ? 'muted' : 'text'}
            numberOfLines={1}
            style={styles.name}
          >
            {seat.name}
          </Text>
          <Text figures variant="small" tone="muted" numberOfLines={1}>
            {figure(seat.chips)}
          </Text>
          <View style={styles.button}>{seat.hasButton && <ButtonDisc />}</View>
        </View>
        <View style={[styles.status, { maxWidth: width + 24 }]}>
          <SeatStatusText {...props} variant="small" />
        </View>
      </>
    ),
  };
  if (!choice?.offers(seat.id)) return <View {...spot} />;
  return (
    <Touchable
      {...spot}
      role={choice.chosen ? 'checkbox' : 'button'}
      aria-checked={isChosen}
      onPress={() => choice.onPress(seat.id)}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  spot: { alignItems: 'center', minHeight: PLATE_AND_STATUS, borderRadius: 10 },
  head: { justifyContent: 'flex-end', alignItems: 'center' },
  tucked: { marginBottom: -TUCKED },
  backs: { position: 'absolute', left: AVATAR - 6, bottom: TUCKED + 2 },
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
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: 10,
    backgroundColor: theme.page,
  },
  toAct: { borderWidth: 2, borderColor: theme.accent },
  candidate: { borderWidth: 2, borderStyle: 'dashed', borderColor: theme.accent },
  winner: { borderWidth: 2, borderColor: theme.up },
  name: { fontWeight: '600', flexShrink: 0, maxWidth: '100%' },
  // Its own ground keeps it readable wherever the cloth's edge falls.
  status: { marginTop: 2, borderRadius: 8, backgroundColor: theme.page },
  button: { position: 'absolute', left: -6, bottom: -2, pointerEvents: 'none' },
}));
