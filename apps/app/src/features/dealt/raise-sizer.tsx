import { type Hand, raiseByPot, type RaiseRange } from '@homepoker/holdem';
import Calculator from 'lucide-react-native/icons/calculator';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { textScale } from '@/platform/type-scale';
import { IconButton } from '@/ui/button';
import { Segmented } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { Scrubber } from '@/ui/scrubber';
import { radius, size, space, themedStyles } from '@/ui/theme';
import { figure } from '@/ui/words';

const THUMB = 26;
const PRESETS_HEIGHT = size.tap + 6;

/** A short screen shows the presets or the slider, so that nine seats still fit above them. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < 760 * textScale();
}

/** What the sizer takes, which is kept for it so that the table never moves. */
export function useSizerHeight(): number {
  return useIsShort() ? PRESETS_HEIGHT : PRESETS_HEIGHT + space.xs + size.tap;
}

interface SizerProps {
  readonly hand: Hand;
  readonly call: number;
  readonly range: RaiseRange;
  readonly to: number;
  readonly onChange: (to: number) => void;
  /** Opens a keypad, which on a short screen stands in for the slider. */
  readonly onType?: () => void;
}

function Presets({ hand, call, range, to, onChange }: SizerProps): ReactElement {
  const amounts = {
    Min: range.min,
    '½ pot': raiseByPot(hand, call, range, 0.5),
    Pot: raiseByPot(hand, call, range, 1),
    'All in': range.max,
  };
  const labels = Object.keys(amounts) as (keyof typeof amounts)[];
  const [last, setLast] = useState<keyof typeof amounts>('Min');
  return (
    <Segmented
      label="Size of bet"
      options={labels.map((label) => ({ value: label, label }))}
      value={[last, ...labels].find((label) => amounts[label] === to)}
      onChange={(label = last) => {
        setLast(label);
        onChange(amounts[label]);
      }}
    />
  );
}

/** It moves in small blinds, and gives the small bets more of its length. */
function Slider({ hand, range: { min, max }, to, onChange }: SizerProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const step = Math.ceil(hand.setup.minBet / 2);
  const first = Math.floor(min / step);
  const last = Math.ceil(max / step) - first;
  const index = to === max ? last : Math.floor(to / step) - first;
  const choose = (stop: number): void =>
    onChange(Math.max(min, Math.min(max, (first + stop) * step)));
  const travel = width - THUMB;
  const left = travel * Math.sqrt(last === 0 ? 1 : index / last);
  return (
    <Row gap="none">
      <IconButton
        label="Bet less"
        icon={Minus}
        onPress={() => choose(Math.ceil(to / step) - first - 1)}
      />
      <View
        style={styles.slider}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Scrubber
          label="Amount"
          count={last + 1}
          index={index}
          spoken={figure(to)}
          indexAt={(x) => Math.round(last * Math.max(0, (x - THUMB / 2) / travel) ** 2)}
          onChange={choose}
        >
          <View style={styles.track}>
            <View style={[styles.filled, { width: left + THUMB / 2 }]} />
          </View>
          <View style={[styles.thumb, { left }]} />
        </Scrubber>
      </View>
      <IconButton label="Bet more" icon={Plus} onPress={() => choose(index + 1)} />
    </Row>
  );
}

export function RaiseSizer(props: SizerProps): ReactElement {
  const isShort = useIsShort();
  const [slides, setSlides] = useState(false);
  if (!isShort || props.onType) {
    return (
      <Column gap="xs">
        <Row gap="none">
          <Column grow>
            <Presets {...props} />
          </Column>
          {props.onType && (
            <IconButton label="Type an amount" icon={Calculator} onPress={props.onType} />
          )}
        </Row>
        {!isShort && <Slider {...props} />}
      </Column>
    );
  }
  return (
    <Row gap="none">
      <Column grow>{slides ? <Slider {...props} /> : <Presets {...props} />}</Column>
      <IconButton
        label={slides ? 'Show the usual sizes' : 'Show the slider'}
        icon={SlidersHorizontal}
        tone={slides ? 'accent' : 'text'}
        onPress={() => setSlides(!slides)}
      />
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  slider: { flex: 1, height: size.tap },
  track: { top: size.tap / 2 - 3, height: 6, borderRadius: 3, backgroundColor: theme.control },
  filled: { height: 6, borderRadius: 3, backgroundColor: theme.accent },
  thumb: {
    position: 'absolute',
    top: (size.tap - THUMB) / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    backgroundColor: theme.accent,
  },
}));
