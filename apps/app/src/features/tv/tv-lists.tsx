import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Row } from '@/ui/layout';
import { useTheme } from '@/ui/theme';
import { pagesOf, type TvList, widthOf } from './pages';
import { TV, textWidth, TvText, useTvScale } from './tv-parts';

const PAGE_MS = 10_000;
const TITLE_HEIGHT = 56;
const TALLEST_ROW = 96;
const GAP = 20;
const PADDING = 24;

interface TvColumnProps {
  readonly column: TvList;
  readonly width: number;
  readonly rowHeight: number;
}

function TvColumn({ column, width, rowHeight }: TvColumnProps): ReactElement {
  const scaled = useTvScale();
  const size = Math.min(rowHeight * 0.64, width / 10);
  const cell = {
    gap: scaled(PADDING),
    height: scaled(rowHeight - 8),
    marginTop: scaled(8),
    paddingHorizontal: scaled(PADDING),
    borderRadius: scaled(18),
    backgroundColor: useTheme().card,
  };
  return (
    <View style={{ width: scaled(width) }}>
      <View style={{ height: scaled(TITLE_HEIGHT) }}>
        <TvText size={42} tone="muted">
          {column.title}
        </TvText>
      </View>
      {column.rows.map(({ words, figure, tone }, index) => (
        <Row key={index} spread testID={`tv ${words}`} style={cell}>
          <TvText
            size={size}
            smallest={size * 0.7}
            within={width - 3 * PADDING - textWidth(figure, size)}
            variant="body"
          >
            {words}
          </TvText>
          <TvText size={size} tone={tone} style={{ flexShrink: 0 }}>
            {figure}
          </TvText>
        </Row>
      ))}
    </View>
  );
}

/** Nobody is at the TV to scroll, so the pages turn by themselves. */
function useTurningPage(pageCount: number): number {
  const [turns, setTurns] = useState(0);
  useEffect(() => {
    if (pageCount < 2) return undefined;
    const timer = setInterval(() => setTurns((before) => before + 1), PAGE_MS);
    return () => clearInterval(timer);
  }, [pageCount]);
  return turns % Math.max(1, pageCount);
}

interface TvListsProps {
  readonly lists: readonly TvList[];
  readonly height: number;
  readonly mostRows: number;
}

export function TvLists({ lists, height, mostRows }: TvListsProps): ReactElement {
  const scaled = useTvScale();
  const pages = pagesOf(lists, mostRows);
  const page = useTurningPage(pages.length);
  const columns = pages[page] ?? [];
  const longest = Math.max(...columns.map(({ rows }) => rows.length));
  const rowHeight = Math.min(TALLEST_ROW, (height - TITLE_HEIGHT) / longest);
  const room = TV.width - 2 * TV.margin - GAP * (columns.length - 1);
  const widthFor = ({ across }: TvList): number =>
    columns.length === 1 ? TV.width / 2 : room / across / widthOf(columns);
  return (
    <Row
      style={{
        height: scaled(height),
        alignItems: 'flex-start',
        justifyContent: 'center',
        gap: scaled(GAP),
      }}
    >
      {columns.map((column, index) => (
        <TvColumn key={index} column={column} width={widthFor(column)} rowHeight={rowHeight} />
      ))}
      {pages.length > 1 && (
        <View style={{ position: 'absolute', top: '100%', right: 0 }}>
          <TvText size={34} variant="body" tone="muted">
            {`Page ${page + 1} of ${pages.length}`}
          </TvText>
        </View>
      )}
    </Row>
  );
}
