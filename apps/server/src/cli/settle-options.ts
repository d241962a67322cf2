import { type Command, InvalidArgumentError, Option } from 'commander';

function fourDigitYear(typed: string): number {
  if (!/^\d{4}$/.test(typed)) throw new InvalidArgumentError('Expected a year such as 2026.');
  return Number(typed);
}

const HELP = `
Exit status: 0; 1 if a game does not balance; 2 if the file cannot be read.`;

export function addSettleCommand(program: Command): void {
  const choice = (flags: string, help: string, choices: string[]): Option =>
    new Option(flags, help).choices(choices);
  program
    .command('settle')
    .description('print who pays whom for a PokerNow ledger or a spreadsheet')
    .argument('<file>', 'a CSV, TSV or .xlsx file, or - for standard input')
    .addOption(choice('--units <units>', 'what the amounts count', ['cents', 'whole']))
    .addOption(choice('--dates <order>', 'day or month first', ['dmy', 'mdy']))
    .option('--year <year>', 'the year of the first date that has none', fourDigitYear)
    .addOption(choice('--decimal <mark>', 'the decimal mark', ['point', 'comma']))
    .addOption(
      choice('--rebuys <meaning>', 'what a rebuy column holds', ['amounts', 'counts', 'included']),
    )
    .option('--columns <list>', 'the columns to read and trust: date=H,name=H,in=H,out=H,net=H')
    .option(
      '--sheet <name>',
      'a sheet of a workbook to read; repeat it for several',
      (name, names?: string[]) => [...(names ?? []), name],
    )
    .option('--fewest', 'use the fewest payments')
    .option('--json', 'print JSON')
    .addHelpText('after', HELP)
    // Status 1 means that the books are off, so a wrong option must not give it.
    .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : 2))
    .action(async (file: string, options: object) =>
      (await import('./settle.ts')).settle(file, options),
    );
}
