import type { ReactElement, ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { space } from './theme';

interface ScrubberProps {
  readonly label: string;
  readonly count: number;
  readonly index: number;
  /** The chosen point, in words. */
  readonly spoken: string;
  /** The point nearest to a distance from the left edge. */
  readonly indexAt: (x: number) => number;
  /** The mouse picks a point without a press. */
  readonly followsHover?: boolean;
  readonly onChange: (index: number) => void;
  readonly children: ReactNode;
}

const PAGE = 10;
const STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  increment: 1,
  PageDown: -PAGE,
  PageUp: PAGE,
  Home: -Infinity,
  End: Infinity,
};

/** Picks one of a row of points by finger, mouse, keyboard or screen reader. */
export function Scrubber(props: ScrubberProps): ReactElement {
  const { label, count, index, spoken, indexAt, followsHover, onChange, children } = props;
  const choose = (wanted: number): void => onChange(Math.max(0, Math.min(count - 1, wanted)));
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    choose(indexAt(nativeEvent.locationX));
  const onKeyDown = (event: { key: string; preventDefault(): void }): void => {
    const step = STEPS[event.key];
    if (step === undefined) return;
    event.preventDefault();
    choose(index + step);
  };
  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      aria-valuetext={spoken}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        choose(index + (STEPS[nativeEvent.actionName] ?? 0))
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      onPointerMove={({ nativeEvent }) => followsHover && choose(indexAt(nativeEvent.offsetX))}
      {...({ onKeyDown } as object)}
      style={styles.area}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, borderRadius: space.s, pointerEvents: 'box-only' },
});
