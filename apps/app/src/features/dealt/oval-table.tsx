import type { ReactElement, ReactNode } from 'react';
import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { space } from '@/ui/theme';
import { TABLE_COLOURS } from './colours';
import type { SeatExtras } from './seat-marks';
import { HEADS, PLATE_AND_STATUS, SeatSpot } from './seat-spot';
import type { ShownSeat } from './seats';

/** Across from −1 to 1, and down from 0 to 1, of the room that the seats' own size leaves. */
type Slot = readonly [x: number, y: number];

const LOW: Slot = [-1, 0.79];
const MIDDLE: Slot = [-1, 0.36];
const HIGH: Slot = [-1, 0.125];
const HIGH_ALONE: Slot = [-1, 0.22];
const TOP_PAIR: Slot = [-0.32, 0];

/** The left side, from the viewer up, by how many pairs of other seats there are. */
const SIDES: readonly (readonly Slot[])[] = [
  [],
  [HIGH_ALONE],
  [LOW, HIGH_ALONE],
  [LOW, MIDDLE, HIGH],
  [LOW, MIDDLE, HIGH, TOP_PAIR],
];

function slotsFor(seats: number): Slot[] {
  const others = Math.max(0, seats - 1);
  const left = SIDES[Math.floor(others / 2)] ?? [];
  const right = left.map(([x, y]): Slot => [-x, y]).reverse();
  return [[0, 1], ...left, ...(others % 2 === 1 ? [[0, 0] as const] : []), ...right];
}

const ROOMY_FROM = 490;

export interface TableProps extends SeatExtras {
  readonly seats: readonly ShownSeat[];
  /** The pots and the board, given the width of a card. */
  readonly centre: (cardWidth: number) => ReactNode;
  /** Takes the first seat's place, for a player who holds cards. */
  readonly own?: (cardWidth: number) => ReactNode;
}

function Cloth({
  width,
  height,
}: {
  readonly width: number;
  readonly height: number;
}): ReactElement {
  const id = useId();
  const [x, y] = [30, 34];
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={TABLE_COLOURS.clothCentre} />
          <Stop offset={1} stopColor={TABLE_COLOURS.clothEdge} />
        </RadialGradient>
      </Defs>
      <Rect
        x={x}
        y={y}
        width={width - 2 * x}
        height={height - 2 * y - 10}
        rx={Math.min(width / 2 - x, height / 2 - y, 170)}
        fill={`url(#${id})`}
        stroke={TABLE_COLOURS.rail}
        strokeWidth={7}
      />
    </Svg>
  );
}

export function OvalTable({ seats, centre, own, ...extras }: TableProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const tight = extras.hasCards ? 'tight' : 'none';
  const head = height >= ROOMY_FROM ? 'roomy' : tight;
  const seatWidth = Math.min(96, Math.round(width * 0.215));
  const seatHeight = HEADS[head] + PLATE_AND_STATUS;
  const cardWidth = Math.min(56, width * 0.13, height * 0.088);
  const slots = slotsFor(seats.length);
  const inset = 6;
  return (
    <View
      style={[styles.area, { minHeight: extras.hasCards ? 410 : 320 }]}
      onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
    >
      {width > 0 && (
        <>
          <Cloth width={width} height={height} />
          <View style={[styles.centre, { bottom: height * 0.385 }]}>{centre(cardWidth)}</View>
          {seats.map((seat, index) => {
            if (index === 0 && own) return null;
            const [x, y] = slots[index] ?? [0, 0];
            const left = (width - seatWidth) / 2 + x * ((width - seatWidth) / 2 - inset);
            const place = { left, top: y * (height - seatHeight), width: seatWidth };
            return (
              <View key={seat.id} style={[styles.seat, place]}>
                <SeatSpot {...extras} seat={seat} width={seatWidth} head={head} />
              </View>
            );
          })}
          {own && <View style={[styles.centre, styles.own]}>{own(cardWidth * 1.35)}</View>}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, maxHeight: 640, marginHorizontal: -space.m, marginBottom: -space.s },
  centre: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  own: { bottom: 0 },
  seat: { position: 'absolute' },
});
