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

// Groups are numbered, since named ones made this the slowest step of a replay.
const ACTION =
  /^(?:d db ([^\s#]+)|d dh p(\d+) ([^\s#]+)|p(\d+) (?:(f|cc|sm)|cbr (\d+(?:\.\d+)?)|sm ([^\s#]+)))$/;

function parseCards(text: string): PhhCards | null {
  const cards: (Card | null)[] = [];
  for (let at = 0; at < text.length; at += 2) {
    const name = text.slice(at, at + 2);
    if (isCard(name)) cards.push(name);
    else if (name === UNKNOWN_CARD) cards.push(null);
    else return null;
  }
  return cards;
}

/** Without its comment or spare spaces. */
function tidied(line: string): string {
  const [beforeComment = ''] = line.split('#');
  return beforeComment.trim().split(/\s+/).join(' ');
}

export function parseAction(line: string): PhhAction | Illegal {
  const parts = ACTION.exec(line) ?? ACTION.exec(tidied(line));
  if (!parts) {
    return tidied(line) === ''
      ? { type: 'comment' }
      : illegal('This is not a no-limit Hold’em action.');
  }
  const [, board, dealtTo, hole, actor, verb, to, shown] = parts;
  const player = Number(dealtTo ?? actor) - 1;
  if (verb === 'sm') return { type: 'muck', player };
  if (verb) return { type: 'move', player, move: { kind: verb === 'f' ? 'fold' : 'call' } };
  if (to) return { type: 'move', player, move: { kind: 'raise', to: Number(to) } };

  // A dash shows the cards that were dealt.
  const cards = shown === '-' ? [null, null] : parseCards(board ?? hole ?? shown ?? '');
  if (!cards) return illegal('Cards are written like Ah, Td or ??.');
  return board ? { type: 'board', cards } : { type: hole ? 'hole' : 'show', player, cards };
}
