import { pagesOf } from './pages.ts';

const list = (title, across, length) => ({
  title,
  across,
  rows: Array.from({ length }, (_, at) => ({ words: `${title} ${at}`, figure: '', tone: 'text' })),
});
const heights = (pages) => pages.map((page) => page.map(({ rows }) => rows.length));

test('a small game has its results and payments on one page, and a large one on several', () => {
  expect(heights(pagesOf([list('Results', 3, 9), list('Payments', 2, 7)], 9))).toEqual([[9, 7]]);
  expect(heights(pagesOf([list('Results', 3, 20), list('Payments', 2, 19)], 9))).toEqual([
    [7, 7, 6],
    [5, 5],
    [9],
  ]);
  expect(pagesOf([list('Payments', 2, 0)], 9)).toEqual([]);
});

test('each of 200 players is shown once, at a table that is never split', () => {
  const tables = Array.from({ length: 25 }, (_, at) => list(`Table ${at + 1}`, 4, 8));
  const pages = pagesOf(tables, 12);
  expect(pages.map((page) => page.length)).toEqual([4, 4, 4, 4, 4, 4, 1]);
  expect(pages.flat()).toEqual(tables);
});
