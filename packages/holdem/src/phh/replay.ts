import { contenders, type Hand, type Move } from '../betting/hand.ts';
import { type Options, optionsOf } from '../betting/options.ts';
import { play, startHand } from '../betting/play.ts';
import { awardPots, finishingStacks, strongestOf } from '../betting/pots.ts';
import type { Card } from '../cards/card.ts';
import { BOARD_SIZES, boardSize, isShowdown } from '../cards/deal.ts';
import { evaluate } from '../cards/evaluate.ts';
import { type Illegal, illegal, isIllegal } from '../illegal.ts';
import { parseAction, type PhhAction, type PhhCards } from './actions.ts';
import { fromHundredths, hasCents, inHundredths } from './hundredths.ts';
import { type PhhHand, type Replayed, setupFromPhh } from './record.ts';

const NOT_TURNED_OVER = -0.5;

const known = (cards: PhhCards): Card[] => cards.filter((card) => card !== null);

/** Follows a record's actions. Each step returns what is wrong with it, or null. */
class Replay {
  #hand: Hand;
  readonly #options: Options[] = [];
  readonly #holes = new Map<number, PhhCards>();
  readonly #board: (Card | null)[] = [];
  readonly #mucked: number[] = [];
  /** Those who showed `????`, as sites record a hand that was not turned over. */
  readonly #hidden = new Set<number>();
  readonly #dealt = new Set<Card>();

  constructor(hand: Hand) {
    this.#hand = hand;
  }

  step(action: PhhAction): string | null {
    if (action.type === 'comment') return null;
    if ('player' in action && !this.#hand.players[action.player]) return 'There is no such player.';
    if (action.type === 'hole') return this.#dealHole(action.player, action.cards);
    if (this.#holes.size < this.#hand.players.length) return 'Hole cards are still to be dealt.';
    if (action.type === 'board') return this.#dealBoard(action.cards);
    if (action.type === 'move') return this.#move(action.player, action.move);
    if (this.#hand.toAct !== null) return 'The betting is not over.';
    return this.#showOrMuck(action.player, action.type === 'muck' ? null : action.cards);
  }

  finish(): Replayed | Illegal {
    const hand = this.#hand;
    if (hand.toAct !== null || this.#board.length < this.#boardNeeded()) {
      return illegal('The actions stop before the hand is over.');
    }
    const winners = strongestOf(hand, (player) => this.#strength(player));
    const isUnknown = (named: number[]): boolean =>
      named.length === 0 || named.filter((player) => this.#hidden.has(player)).length > 1;
    if (winners.some(isUnknown)) {
      return illegal('The showdown depends on cards that are not known.');
    }
    const awards = awardPots(hand, winners);
    if (isIllegal(awards)) return awards;
    return { finishingStacks: finishingStacks(hand, awards), options: this.#options };
  }

  #unmucked(): number[] {
    return contenders(this.#hand).filter((player) => !this.#mucked.includes(player));
  }

  #boardNeeded(): number {
    const isContested = isShowdown(this.#hand) && this.#unmucked().length > 1;
    return BOARD_SIZES[isContested ? 'river' : this.#hand.street];
  }

  /** Mucked hands lose to all others, and to those mucked later. NaN is a hand not known. */
  #strength(player: number): number {
    if (this.#mucked.includes(player)) return this.#mucked.indexOf(player) - this.#mucked.length;
    if (this.#unmucked().length === 1) return 0;
    if (this.#hidden.has(player)) return NOT_TURNED_OVER;
    const cards = known([...(this.#holes.get(player) ?? []), ...this.#board]);
    return cards.length === 7 ? evaluate(cards) : NaN;
  }

  #takeFromDeck(cards: PhhCards): string | null {
    for (const card of known(cards)) {
      if (this.#dealt.has(card)) return 'A card appears twice.';
      this.#dealt.add(card);
    }
    return null;
  }

  #dealHole(player: number, cards: PhhCards): string | null {
    if (this.#holes.has(player) || cards.length !== 2) return 'Each player is dealt two cards.';
    this.#holes.set(player, cards);
    return this.#takeFromDeck(cards);
  }

  #dealBoard(cards: PhhCards): string | null {
    this.#board.push(...cards.slice(0, BOARD_SIZES.river + 1));
    if (this.#board.length > boardSize(this.#hand)) return 'These board cards are not due.';
    return this.#takeFromDeck(cards);
  }

  #move(player: number, move: Move): string | null {
    const options = optionsOf(this.#hand);
    const next = play(this.#hand, player, move);
    if (isIllegal(next)) return next.message;
    if (this.#board.length < boardSize(this.#hand)) return 'Board cards are still to be dealt.';
    if (options) this.#options.push(options);
    this.#hand = next;
    return null;
  }

  #showOrMuck(player: number, cards: PhhCards | null): string | null {
    if (!this.#unmucked().includes(player)) return 'This player is out of the hand.';
    if (!cards) {
      this.#mucked.push(player);
      return null;
    }
    const before = this.#holes.get(player) ?? [];
    const held = [...new Set(known([...before, ...cards]))];
    if (held.length > 2) return 'These are not the cards that were dealt.';
    this.#holes.set(player, held);
    if (held.length === 0) this.#hidden.add(player);
    else this.#hidden.delete(player);
    return this.#takeFromDeck(held.filter((card) => !before.includes(card)));
  }
}

function replayChips(record: PhhHand): Replayed | Illegal {
  const replay = new Replay(startHand(setupFromPhh(record)));
  for (const [index, text] of record.actions.entries()) {
    const action = parseAction(text);
    const fault = isIllegal(action) ? action.message : replay.step(action);
    if (fault) return illegal(`Action ${index + 1} (${text.slice(0, 40)}): ${fault}`);
  }
  return replay.finish();
}

/** Plays a recorded hand through the engine, or names the first action that breaks a rule. */
export function replayHand(record: PhhHand): Replayed | Illegal {
  if (!hasCents(record)) return replayChips(record);
  const replayed = replayChips(inHundredths(record));
  return isIllegal(replayed)
    ? illegal(`${replayed.message} Amounts here are in hundredths.`)
    : fromHundredths(replayed);
}
