import { decimalMark, type Game } from '@homepoker/core';
import { writeLedger } from '@homepoker/ledger-io';
import { type GameResults, resultsForExport, withDistinctNames } from '@homepoker/ledger-io/games';
import type { ResultsPage } from '@homepoker/protocol';
import { locale } from '@/platform/locale';
import { saveFile } from '@/platform/save-file';

function save(name: string, games: readonly GameResults[]): Promise<void> {
  const content = writeLedger(withDistinctNames(games), decimalMark(locale));
  return saveFile({ name: `${name}.csv`, mimeType: 'text/csv', content });
}

export function exportGame(game: Game): Promise<void> {
  const results = resultsForExport(game);
  return save(`${game.name} ${results.date}`, [results]);
}

export async function exportPages(
  name: string,
  readPage: (before: string | undefined) => Promise<ResultsPage>,
): Promise<void> {
  const games: GameResults[] = [];
  let before: string | undefined;
  do {
    const page = await readPage(before);
    games.push(...page.games);
    before = page.next ?? undefined;
  } while (before);
  if (games.length === 0) throw new Error('There are no finished games to export yet.');
  await save(name, games.reverse());
}
