import {
  type Answers,
  IMPORT_LIMITS,
  isProblem,
  type OpenFile,
  openFile,
  type Problem,
  type Question,
  readLedger,
  TOO_MANY_BYTES,
} from '@homepoker/ledger-io';
import { type FoundNight, nightsIn } from '@homepoker/ledger-io/games';
import { newId } from '@/platform/ids';
import type { PickedFile } from '@/platform/pick-files';

export interface Reading {
  readonly nights: readonly FoundNight[];
  readonly notes: readonly string[];
}

/** A file or a paste, and what it reads as with the answers so far. */
export interface Source {
  readonly id: string;
  readonly name: string;
  readonly size: number;
  readonly file: OpenFile | null;
  readonly answers: Answers;
  readonly reading: Reading | Problem;
}

// Files that come together were saved the same way, so these are asked once for all of them.
const ASKED_ONCE: readonly Question['kind'][] = ['units', 'dates', 'decimal', 'rebuys'];

const NOT_OPENED: Problem = {
  message: 'This file could not be opened. Choose it again.',
  question: null,
};

function read(file: OpenFile, answers: Answers): Source['reading'] {
  const ledger = readLedger(file, { ...answers, clock: 'local' });
  return isProblem(ledger) ? ledger : { nights: nightsIn(ledger.games), notes: ledger.notes };
}

export function withAnswers(source: Source, answers: Answers): Source {
  return source.file ? { ...source, answers, reading: read(source.file, answers) } : source;
}

export function questionOf({ reading }: Source): Question | null {
  return isProblem(reading) ? reading.question : null;
}

export function sharingQuestion(sources: readonly Source[], asked: Source): Source[] {
  const kind = questionOf(asked)?.kind;
  const isShared = kind !== undefined && ASKED_ONCE.includes(kind);
  return sources.filter(
    (source) => source === asked || (isShared && questionOf(source)?.kind === kind),
  );
}

export function pasted(text: string): PickedFile {
  const bytes = new TextEncoder().encode(text);
  return { name: 'Pasted text', size: bytes.length, bytes: () => Promise.resolve(bytes) };
}

async function open(picked: PickedFile, others: readonly Source[]): Promise<OpenFile | Problem> {
  const bytesSoFar = others.reduce((total, { file, size }) => total + (file ? size : 0), 0);
  if (bytesSoFar + picked.size > IMPORT_LIMITS.bytes)
    return { message: TOO_MANY_BYTES, question: null };
  const bytes = await picked.bytes().catch(() => null);
  if (!bytes) return NOT_OPENED;
  return openFile(
    bytes,
    others.flatMap(({ file }) => file ?? []),
  ).catch(() => NOT_OPENED);
}

export async function withFiles(
  sources: readonly Source[],
  files: readonly PickedFile[],
): Promise<Source[]> {
  const all = [...sources];
  for (const picked of files) {
    const file = await open(picked, all);
    const head = { id: newId(), name: picked.name, size: picked.size, answers: {} };
    all.push(
      isProblem(file)
        ? { ...head, file: null, reading: file }
        : { ...head, file, reading: read(file, {}) },
    );
  }
  return all;
}
