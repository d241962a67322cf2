import type { Tone } from '@/ui/theme';

export interface TvRow {
  readonly words: string;
  readonly figure: string;
  readonly tone: Tone;
}

export interface TvList {
  readonly title: string;
  /** How many of its columns fit across the screen. */
  readonly across: 2 | 3 | 4;
  readonly rows: readonly TvRow[];
}

/** Columns of about one height, with the title over the first. */
function columnsOf(list: TvList, rows: readonly TvRow[], mostRows: number): TvList[] {
  return piecesOf(rows, mostRows).map((piece, index) => ({
    ...list,
    title: index === 0 ? list.title : '',
    rows: piece,
  }));
}

/** As few pieces as will do, of about one size. */
function piecesOf<Item>(items: readonly Item[], largest: number): Item[][] {
  const length = Math.ceil(items.length / largest);
  const size = Math.ceil(items.length / length);
  return Array.from({ length }, (_, at) => items.slice(at * size, (at + 1) * size));
}

/** The share of the screen's width that these columns need. */
export function widthOf(columns: readonly TvList[]): number {
  return columns.reduce((width, { across }) => width + 1 / across, 0);
}

/** Lays lists out in columns, on as many screens as they need. */
export function pagesOf(lists: readonly TvList[], mostRows: number): TvList[][] {
  const pages: TvList[][] = [];
  for (const list of lists) {
    for (const screenful of piecesOf(list.rows, list.across * mostRows)) {
      const columns = columnsOf(list, screenful, mostRows);
      const last = pages.at(-1);
      if (last && widthOf([...last, ...columns]) <= 1) last.push(...columns);
      else pages.push(columns);
    }
  }
  return pages;
}
