import type { ReactElement, Ref } from 'react';
import {
  type HostInstance,
  PixelRatio,
  StyleSheet,
  Text,
  type TextStyle,
  View,
} from 'react-native';
import { FONT_FAMILY } from '@/platform/type-scale';
import { Logo } from '@/ui/logo';
import { DARK } from '@/ui/theme';
import { count, dotted } from '@/ui/words';
import type { Recap, RecapLine } from './recap';

const IMAGE_PIXELS = 1080;
/** The card is drawn on a grid 360 wide, scaled so that every device makes the same image. */
const UNIT = IMAGE_PIXELS / 360 / PixelRatio.get();
/** A taller image is unreadable in a chat. The text summary has everyone. */
const MOST_LINES = 24;

function Words({ style, children }: { style: TextStyle; children: string | number }): ReactElement {
  return (
    <Text allowFontScaling={false} style={style}>
      {children}
    </Text>
  );
}

function Line({ line, largest }: { line: RecapLine; largest: number }): ReactElement {
  const { place, name, result, figure } = line;
  const color = [DARK.down, DARK.muted, DARK.up][Math.sign(result) + 1];
  const hasWon = place === 1 && result > 0;
  return (
    <View style={[styles.line, hasWon && styles.winner]}>
      <Words style={{ ...styles.place, color: hasWon ? DARK.gold : DARK.muted }}>{place}</Words>
      <View style={styles.outcome}>
        <View style={styles.row}>
          <Words style={styles.name}>{name}</Words>
          <Words style={{ ...styles.figure, color }}>{figure}</Words>
        </View>
        <View
          style={[
            styles.bar,
            { backgroundColor: color, width: `${(100 * Math.abs(result)) / largest}%` },
          ]}
        />
      </View>
    </View>
  );
}

interface ResultsCardProps {
  readonly recap: Recap;
  readonly ref: Ref<HostInstance>;
  readonly onLayout: () => void;
}

/** What the results image shows. It ignores the theme and the text size, since others will see it. */
export function ResultsCard({ recap, ref, onLayout }: ResultsCardProps): ReactElement {
  const { title, date, stakes, facts, lines } = recap;
  const largest = Math.max(1, ...lines.map(({ result }) => Math.abs(result)));
  return (
    <View ref={ref} collapsable={false} onLayout={onLayout} style={styles.card}>
      <View>
        <Words style={styles.date}>{date}</Words>
        <Words style={styles.title}>{title}</Words>
        <Words style={styles.detail}>{stakes}</Words>
      </View>
      <View style={styles.lines}>
        {lines.slice(0, MOST_LINES).map((line) => (
          <Line key={line.name} line={line} largest={largest} />
        ))}
      </View>
      <View style={styles.row}>
        <Words style={styles.facts}>
          {dotted(
            facts,
            lines.length > MOST_LINES && `${count(lines.length - MOST_LINES, 'player')} not shown`,
          )}
        </Words>
        <Logo size={16 * UNIT} />
        <Words style={styles.brand}>Home Poker</Words>
      </View>
    </View>
  );
}

function type(points: number, fontWeight: '400' | '600' | '700', color: string): TextStyle {
  const fontSize = points * UNIT;
  return { fontFamily: FONT_FAMILY, fontSize, lineHeight: fontSize * 1.3, fontWeight, color };
}

const styles = StyleSheet.create({
  card: {
    width: 360 * UNIT,
    minHeight: 360 * UNIT,
    justifyContent: 'space-between',
    gap: 16 * UNIT,
    padding: 22 * UNIT,
    backgroundColor: DARK.page,
  },
  date: type(12, '600', DARK.gold),
  title: type(26, '700', DARK.text),
  detail: type(12, '400', DARK.muted),
  lines: { padding: 6 * UNIT, borderRadius: 16 * UNIT, backgroundColor: DARK.card },
  line: { flexDirection: 'row', gap: 8 * UNIT, padding: 8 * UNIT, borderRadius: 11 * UNIT },
  winner: { backgroundColor: DARK.control },
  place: { ...type(15, '600', DARK.muted), width: 22 * UNIT, textAlign: 'center' },
  outcome: { flex: 1, gap: 4 * UNIT, paddingRight: 4 * UNIT },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 * UNIT },
  name: { ...type(15, '600', DARK.text), flex: 1 },
  figure: type(15, '700', DARK.text),
  bar: { height: 3 * UNIT, borderRadius: 1.5 * UNIT, opacity: 0.75 },
  facts: { ...type(11, '400', DARK.muted), flex: 1 },
  brand: type(11, '600', DARK.text),
});
