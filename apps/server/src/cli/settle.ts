import { pipeline } from 'node:stream/promises';
import { fewestPayments, POINTS, standardPayments } from '@homepoker/core/figures';
import {
  type Answers,
  COLUMN_ROLES,
  type ColumnChoice,
  discrepancyOf,
  IMPORT_LIMITS,
  isProblem,
  type Ledger,
  type LedgerGame,
  openFile,
  type Problem,
  type Question,
  readLedger,
} from '@homepoker/ledger-io';
import { openInput } from './input.ts';
import { AS_JSON, asTables, type Format, type SettledGame } from './settle-report.ts';

interface Options extends Omit<Answers, 'columns' | 'sheets'> {
  readonly columns?: string;
  readonly sheet?: string[];
  readonly fewest?: boolean;
  readonly json?: boolean;
}

const GAMES_A_WRITE = 200;

const HOW_TO_ANSWER: Record<Question['kind'], string> = {
  units: 'Add --units cents or --units whole.',
  dates: 'Add --dates dmy or --dates mdy.',
  year: 'Add the year of that date, such as --year 2026.',
  decimal: 'Add --decimal point or --decimal comma.',
  rebuys: 'Add --rebuys amounts, --rebuys counts or, if the buy-ins cover them, --rebuys included.',
  columns: 'Name the columns, by heading or letter: --columns date=H,name=H,in=H,out=H,net=H',
  trust: 'Correct the row, or name the columns to trust: --columns net=H or --columns in=H,out=H',
  sheets: 'Add --sheet NAME for each one to read.',
};

function parseColumns(list: string): ColumnChoice | Problem {
  const choice: Record<string, string> = {};
  // A heading may hold a comma.
  for (const pair of list.split(/,(?=\s*\w+\s*=)/)) {
    const [, role = '', heading = ''] = /^\s*(\w+)\s*=(.+)$/.exec(pair) ?? [];
    if (!COLUMN_ROLES.some((known) => known === role)) {
      return {
        message: `--columns takes date=H,name=H,in=H,out=H,net=H, not "${pair}".`,
        question: null,
      };
    }
    choice[role] = heading.trim();
  }
  return choice;
}

/** Stops once past the limit, which is enough to refuse the file. */
async function bytesOf(path: string): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of openInput(path) as AsyncIterable<Buffer>) {
    chunks.push(chunk);
    size += chunk.length;
    if (size > IMPORT_LIMITS.bytes) break;
  }
  return Buffer.concat(chunks);
}

async function read(path: string, options: Options): Promise<Ledger | Problem> {
  const columns = options.columns === undefined ? {} : parseColumns(options.columns);
  if (isProblem(columns)) return columns;
  const bytes = await bytesOf(path).catch(({ code, message }: NodeJS.ErrnoException): Problem => ({
    message: code === 'ENOENT' ? 'There is no such file.' : `It cannot be read (${message}).`,
    question: null,
  }));
  if (isProblem(bytes)) return bytes;
  const file = await openFile(bytes);
  return isProblem(file) ? file : readLedger(file, { ...options, columns, sheets: options.sheet });
}

function settleGame(game: LedgerGame, { fewest }: Options): SettledGame {
  const discrepancy = discrepancyOf(game);
  const balances = new Map(game.players.map(({ name, net }) => [name, net]));
  const isPaid = discrepancy === 0 && game.currency !== POINTS;
  return {
    game,
    discrepancy,
    payments: isPaid ? (fewest ? fewestPayments : standardPayments)(balances) : [],
  };
}

function* printed({ games }: Ledger, format: Format, options: Options): Generator<string> {
  for (let from = 0; from < games.length; from += GAMES_A_WRITE) {
    const some = games
      .slice(from, from + GAMES_A_WRITE)
      .map((game) => format.game(settleGame(game, options)));
    yield (from === 0 ? format.start : format.between) + some.join(format.between);
  }
  yield format.end;
}

export async function settle(path: string, options: Options): Promise<void> {
  const ledger = await read(path, options);
  if (isProblem(ledger)) {
    console.error(`${path}: ${ledger.message}`);
    if (ledger.question) console.error(HOW_TO_ANSWER[ledger.question.kind]);
    process.exitCode = 2;
    return;
  }
  for (const note of ledger.notes) console.error(`Note: ${note}`);
  process.exitCode = ledger.games.every((game) => discrepancyOf(game) === 0) ? 0 : 1;
  const format = options.json ? AS_JSON : await asTables(ledger.games);
  await pipeline(printed(ledger, format, options), process.stdout).catch(
    (error: NodeJS.ErrnoException) => {
      // Whatever reads the output, such as `head`, has had enough.
      if (error.code !== 'EPIPE') throw error;
    },
  );
}
