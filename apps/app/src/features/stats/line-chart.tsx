import { ticks } from 'd3-array';
import { area, line } from 'd3-shape';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { textScale } from '@/platform/type-scale';
import { Column, Row } from '@/ui/layout';
import { Scrubber } from '@/ui/scrubber';
import { Text } from '@/ui/text';
import { hasLargeText, type Tone, useIsWide, useTheme } from '@/ui/theme';
import { Phrases } from './phrases';

export interface Series {
  /** Running totals, one for each point. The line starts from 0 before the first. */
  readonly values: readonly number[];
  readonly tone: Tone;
  readonly dashed?: boolean;
}

export interface LineChartProps {
  readonly label: string;
  /** All of the same length, which is at least 1. */
  readonly series: readonly Series[];
  /** The least that two marks on the value axis may differ by. */
  readonly smallestStep?: number;
  readonly formatValue: (value: number) => string;
  /** A word or two for the time axis. */
  readonly namePoint: (index: number) => string;
  /** The chosen point in full, shown above the chart and spoken. */
  readonly describePoint: (index: number) => string;
}

export const DASHES = '6 5';
const MARGIN = 8;

/** Running totals, with axes and a readable value at each point. */
export function LineChart(props: LineChartProps): ReactElement {
  const { label, series, smallestStep = 1, formatValue, namePoint, describePoint } = props;
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const [chosen, setChosen] = useState(Infinity);
  // The readout only grows, so that the chart does not bob under a finger.
  const [readoutHeight, setReadoutHeight] = useState(0);
  const height = (useIsWide() ? 240 : 160) * Math.sqrt(textScale());

  const count = series[0]?.values.length ?? 0;
  const index = Math.min(chosen, count - 1);
  const values = series.flatMap((each) => each.values);
  const low = Math.min(0, ...values);
  const high = Math.max(0, ...values);
  const marks = ticks(low, high, 3).filter((mark) => mark % smallestStep === 0);

  const pointWidth = (width - 2 * MARGIN) / count;
  const x = (point: number): number => MARGIN + (point + 1) * pointWidth;
  const y = (value: number): number =>
    high === low ? height / 2 : MARGIN + ((high - value) / (high - low)) * (height - 2 * MARGIN);
  const fromStart = (_: number, step: number): number => x(step - 1);

  const lines = series.map(({ values: totals, tone, dashed }) => (
    <Fragment key={tone}>
      {series.length === 1 && (
        <Path d={area(fromStart, y(0), y)([0, ...totals]) ?? ''} fill={theme[tone]} opacity={0.1} />
      )}
      <Path
        d={line(fromStart, y)([0, ...totals]) ?? ''}
        fill="none"
        stroke={theme[tone]}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
        strokeDasharray={dashed ? DASHES : undefined}
      />
      <Circle cx={x(index)} cy={y(totals[index] ?? 0)} r={5} fill={theme[tone]} />
    </Fragment>
  ));

  return (
    <Column gap="s">
      <Phrases
        testID="chart point"
        text={describePoint(index)}
        style={{ minHeight: readoutHeight }}
        onLayout={({ nativeEvent }) => setReadoutHeight(nativeEvent.layout.height)}
      />
      <Row gap="xs" style={styles.plot}>
        <Column grow gap="xs">
          <View
            style={{ height }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <Scrubber
              followsHover
              label={label}
              count={count}
              index={index}
              spoken={describePoint(index)}
              indexAt={(left) => Math.round((left - MARGIN) / pointWidth) - 1}
              onChange={setChosen}
            >
              {width > 0 && (
                <Svg aria-hidden width={width} height={height}>
                  {marks.map((mark) => (
                    <Line
                      key={mark}
                      x1={0}
                      x2={width}
                      y1={y(mark)}
                      y2={y(mark)}
                      stroke={mark === 0 ? theme.outline : theme.line}
                      strokeDasharray={mark === 0 ? '3 4' : undefined}
                    />
                  ))}
                  {index < count - 1 && (
                    <Line x1={x(index)} x2={x(index)} y1={0} y2={height} stroke={theme.outline} />
                  )}
                  {lines}
                </Svg>
              )}
            </Scrubber>
          </View>
          <TimeAxis count={count} namePoint={namePoint} />
        </Column>
        <View aria-hidden>
          {marks.map((mark) => (
            <View key={mark} style={[styles.mark, { top: y(mark) }]}>
              <Text figures variant="small" tone="muted" style={styles.markText}>
                {formatValue(mark)}
              </Text>
            </View>
          ))}
        </View>
      </Row>
    </Column>
  );
}

function TimeAxis({
  count,
  namePoint,
}: Pick<LineChartProps, 'namePoint'> & { readonly count: number }): ReactElement {
  const [first, middle, last] = [0, Math.floor((count - 1) / 2), count - 1].map(namePoint);
  const showsMiddle = !hasLargeText() && middle !== first && middle !== last;
  return (
    <Row spread aria-hidden>
      {[count > 1 && first, showsMiddle && middle, last].map((name, place) => (
        <Text key={place} variant="small" tone="muted">
          {name}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: 'stretch' },
  // With no height of their own, the marks still give their column its width.
  mark: { height: 0, justifyContent: 'center' },
  markText: { flexShrink: 0, textAlign: 'right' },
});
