import type { Move } from '../betting/hand.ts';
import { type Card, isCard } from '../cards/card.ts';
import { type Illegal, illegal } from '../illegal.ts';
import { UNKNOWN_CARD } from './record.ts';

/** Null stands for a card that the record does not know. */
export type PhhCards = readonly (Card | null)[];

export type PhhAction =
  | { readonly type: 'comment' }
  | { readonly type: 'board'; readonly cards: PhhCards }
  | { readonly type: 'hole' | 'show'; readonly player: number; readonly cards: PhhCards }
  | { readonly type: 'muck'; readonly player: number }
  | { readonly type: 'move'; readonly player: number; readonly move: Move };

const ACTION =
  /^(?:d db (?<board>\S+)|d dh p(?<dealtTo>\d+) (?<hole>\S+)|p(?<actor>\d+) (?:(?<verb>f|cc|sm)|cbr (?<to>\d+(?:\.\d+)?)|sm (?<shown>\S+)))$/;

function parseCards(text: string): PhhCards | null {
  const names = text.match(/..?/g) ?? [];
  if (names.some((name) => !isCard(name) && name !== UNKNOWN_CARD)) return null;
  return names.map((name) => (isCard(name) ? name : null));
}

export function parseAction(line: string): PhhAction | Illegal {
  const [beforeComment = ''] = line.split('#');
  const text = beforeComment.trim().split(/\s+/).join(' ');
  if (text === '') return { type: 'comment' };
  const parts = ACTION.exec(text)?.groups;
  if (!parts) return illegal('This is not a no-limit Hold’em action.');
  const { board, dealtTo, hole, actor, verb, to, shown } = parts;
  const player = Number(dealtTo ?? actor) - 1;
  if (verb === 'sm') return { type: 'muck', player };
  if (verb) return { type: 'move', player, move: { kind: verb === 'f' ? 'fold' : 'call' } };
  if (to) return { type: 'move', player, move: { kind: 'raise', to: Number(to) } };

  // A dash shows the cards that were dealt.
  const cards = shown === '-' ? [null, null] : parseCards(board ?? hole ?? shown ?? '');
  if (!cards) return illegal('Cards are written like Ah, Td or ??.');
  return board ? { type: 'board', cards } : { type: hole ? 'hole' : 'show', player, cards };
}
