import Trophy from 'lucide-react-native/icons/trophy';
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
const LONG_NAME = 16;
const FELT = '#17392B';

function Words({ style, children }: { style: TextStyle; children: string | number }): ReactElement {
  return (
    <Text allowFontScaling={false} style={style}>
      {children}
    </Text>
  );
}

function colourOf({ result }: RecapLine): string | undefined {
  return [DARK.down, DARK.muted, DARK.up][Math.sign(result) + 1];
}

function Winner({ line, honour }: { line: RecapLine; honour: string }): ReactElement {
  return (
    <View style={styles.winner}>
      <View style={styles.medal}>
        <Trophy size={24 * UNIT} color={DARK.onGold} />
      </View>
      <View style={styles.grow}>
        <Words style={styles.honour}>{honour}</Words>
        <View style={styles.headline}>
          <Words style={line.name.length > LONG_NAME ? styles.longName : styles.winnerName}>
            {line.name}
          </Words>
          <Words style={{ ...styles.winnerName, color: colourOf(line) }}>{line.figure}</Words>
        </View>
      </View>
    </View>
  );
}

function Line({ line, largest }: { line: RecapLine; largest: number }): ReactElement {
  const { place, name, result, figure } = line;
  const color = colourOf(line);
  return (
    <View style={styles.line}>
      <Words style={styles.place}>{place}</Words>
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
  const { title, date, stakes, facts, honour, lines } = recap;
  const [first, second] = lines;
  const winner = first && first.result > 0 && second?.place !== 1 ? first : undefined;
  const largest = Math.max(1, ...lines.map(({ result }) => Math.abs(result)));
  return (
    <View ref={ref} collapsable={false} onLayout={onLayout} style={styles.card}>
      <View style={styles.felt}>
        <View>
          <Words style={styles.title}>{title}</Words>
          <Words style={styles.detail}>{dotted(date, stakes)}</Words>
        </View>
        {winner && <Winner line={winner} honour={honour} />}
      </View>
      <View style={styles.lines}>
        {lines.slice(winner ? 1 : 0, MOST_LINES).map((line) => (
          <Line key={line.name} line={line} largest={largest} />
        ))}
      </View>
      <View style={[styles.row, styles.footer]}>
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
  const lineHeight = Math.round(points * 1.3) * UNIT;
  return { fontFamily: FONT_FAMILY, fontSize, lineHeight, fontWeight, color, textAlign: 'left' };
}

const styles = StyleSheet.create({
  card: { width: 360 * UNIT, minHeight: 360 * UNIT, backgroundColor: DARK.page },
  felt: {
    gap: 18 * UNIT,
    padding: 22 * UNIT,
    borderBottomWidth: 2 * UNIT,
    borderBottomColor: DARK.gold,
    backgroundColor: FELT,
  },
  title: type(22, '700', DARK.text),
  detail: type(12, '400', DARK.muted),
  winner: { flexDirection: 'row', alignItems: 'center', gap: 12 * UNIT },
  medal: { padding: 12 * UNIT, borderRadius: 24 * UNIT, backgroundColor: DARK.gold },
  grow: { flex: 1 },
  honour: type(12, '600', DARK.gold),
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8 * UNIT,
  },
  winnerName: { ...type(26, '700', DARK.text), maxWidth: '100%' },
  longName: { ...type(18, '700', DARK.text), width: '100%' },
  lines: { flexGrow: 1, gap: 12 * UNIT, paddingHorizontal: 22 * UNIT, paddingTop: 18 * UNIT },
  line: { flexDirection: 'row', gap: 6 * UNIT },
  footer: { padding: 22 * UNIT },
  place: { ...type(15, '600', DARK.muted), width: 22 * UNIT },
  outcome: { flex: 1, gap: 4 * UNIT },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 * UNIT },
  name: { ...type(15, '600', DARK.text), flex: 1 },
  figure: type(15, '700', DARK.text),
  bar: { height: 3 * UNIT, borderRadius: 1.5 * UNIT, opacity: 0.75 },
  facts: { ...type(11, '400', DARK.muted), flex: 1 },
  brand: type(11, '600', DARK.text),
});
