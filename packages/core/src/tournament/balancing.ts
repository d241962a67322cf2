import {
  bestFreeChair,
  type Chair,
  scramble,
  type SeatDraw,
  sitDown,
  tablesInUse,
} from './chairs.ts';

export interface Balancing {
  /** The tables that can close. Empty if the tables are only uneven. */
  readonly closes: readonly number[];
  readonly moves: readonly { readonly from: Chair; readonly to: Chair }[];
}

/** Who should move, or null if nobody. Every device names the same players, picked by lot. */
export function suggestMoves(draw: SeatDraw, stillIn: ReadonlySet<string>): Balancing | null {
  const { chairsPerTable } = draw;
  const tables = tablesInUse(draw, stillIn);
  const emptiestFirst = (): [number, Chair[]][] =>
    [...tables].sort(([a, atA], [b, atB]) => atA.length - atB.length || b - a);
  const byLot = (chairs: readonly Chair[]): Chair[] => {
    const lot = ({ seatId }: Chair): number => scramble(`${stillIn.size} ${seatId}`);
    return [...chairs].sort((a, b) => lot(a) - lot(b));
  };
  const move = (from: Chair): Balancing['moves'][number] => {
    const to = bestFreeChair(tables, chairsPerTable, from.seatId);
    sitDown(tables, to);
    return { from, to };
  };

  const [emptiest] = emptiestFirst();
  if (!emptiest) return null;
  const spare = tables.size - Math.ceil(stillIn.size / chairsPerTable);
  if (spare > 0) {
    // All the spare tables close at once, so that nobody moves twice.
    const closing = emptiestFirst().slice(0, spare);
    for (const [table] of closing) tables.delete(table);
    const leavers = byLot(closing.flatMap(([, chairs]) => chairs));
    const closes = closing.map(([table]) => table).sort((a, b) => a - b);
    return { closes, moves: leavers.map(move) };
  }

  const moves = [];
  for (;;) {
    const bySize = emptiestFirst();
    const [table, fullest] = bySize.at(-1) ?? emptiest;
    const [leaver, ...stayers] = byLot(fullest);
    if (!leaver || stayers.length <= (bySize[0]?.[1].length ?? 0)) break;
    moves.push(move(leaver));
    tables.set(table, stayers);
  }
  return moves.length > 0 ? { closes: [], moves } : null;
}
