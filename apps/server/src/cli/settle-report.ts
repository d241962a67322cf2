import { type Amount, magnitude, type Payment } from '@homepoker/core/figures';
import { type LedgerGame, plainAmount } from '@homepoker/ledger-io';

export interface SettledGame {
  readonly game: LedgerGame;
  readonly discrepancy: Amount;
  /** Each player's name stands for their seat. */
  readonly payments: readonly Payment[];
}

function gameAsJson({ game: { date, players }, discrepancy, payments }: SettledGame): string {
  // An object would move a name such as "4471" out of seat order.
  const nets = players.map(({ name, net }) => `${JSON.stringify(name)}:"${plainAmount(net)}"`);
  const transfers = payments.map(({ fromSeatId: from, toSeatId: to, amount }) => ({
    from,
    to,
    amount: plainAmount(amount),
  }));
  const fields = [
    `"date":${JSON.stringify(date)}`,
    `"nets":{${nets.join()}}`,
    `"discrepancy":"${plainAmount(discrepancy)}"`,
    `"transfers":${JSON.stringify(transfers)}`,
  ];
  return `{${fields.join()}}`;
}

/** How games are printed, one at a time. */
export interface Format {
  readonly start: string;
  readonly between: string;
  readonly end: string;
  readonly game: (game: SettledGame) => string;
}

export const AS_JSON: Format = { start: '{"games":[', between: ',', end: ']}\n', game: gameAsJson };

type Width = (text: string) => number;

/** The last column holds amounts, and is aligned to the right. */
function aligned(rows: readonly string[][], widthOf: Width): string[] {
  const widths =
    rows[0]?.map((_, column) => Math.max(...rows.map((row) => widthOf(row[column] ?? '')))) ?? [];
  return rows.map((row) =>
    row.reduce((line, cell, column) => {
      const gap = ' '.repeat((widths[column] ?? 0) - widthOf(cell));
      return column === row.length - 1 ? `${line}  ${gap}${cell}` : `${line}  ${cell}${gap}`;
    }, ''),
  );
}

function gameAsTable(
  { game: { date, name, currency, players }, discrepancy, payments }: SettledGame,
  widthOf: Width,
): string {
  const title = [date ?? 'No date', name, currency].filter(Boolean).join(' · ');
  const nets = players.map(({ name: player, aliases, net }) => [
    aliases.length > 0 ? `${player} (also ${aliases.join(', ')})` : player,
    `${net > 0 ? '+' : ''}${plainAmount(net)}`,
  ]);
  const paying = payments.map(({ fromSeatId, toSeatId, amount }) => [
    fromSeatId,
    'pays',
    toSeatId,
    plainAmount(amount),
  ]);
  const verdict =
    discrepancy === 0
      ? '  Nobody owes anything.'
      : `  This game does not balance: cash-outs are ${plainAmount(magnitude(discrepancy))} ${discrepancy > 0 ? 'more' : 'less'} than buy-ins.`;
  return [
    title,
    ...aligned(nets, widthOf),
    '',
    ...(paying.length > 0 ? aligned(paying, widthOf) : [verdict]),
  ].join('\n');
}

const PLAIN_TEXT = /^[ -~]*$/;

/** Measuring other scripts takes a library that is slow to load, so it waits until a name needs it. */
export async function asTables(games: readonly LedgerGame[]): Promise<Format> {
  const isPlain = games.every(({ players }) =>
    players.every(({ name, aliases }) => PLAIN_TEXT.test(name + aliases.join())),
  );
  const measure = isPlain ? null : (await import('string-width')).default;
  const widths = new Map<string, number>();
  const widthOf: Width = (text) => {
    if (!measure || PLAIN_TEXT.test(text)) return text.length;
    if (!widths.has(text)) widths.set(text, measure(text));
    return widths.get(text) ?? 0;
  };
  return { start: '', between: '\n\n', end: '\n', game: (game) => gameAsTable(game, widthOf) };
}
