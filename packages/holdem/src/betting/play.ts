import { type Illegal, illegal, isIllegal, itemAt } from '../illegal.ts';
import {
  clockwiseFrom,
  contenders,
  type Hand,
  type HandPlayer,
  type HandSetup,
  type Move,
  type PlayedMove,
  STREETS,
  total,
} from './hand.ts';
import { hasDecision, type Options, optionsOf, raiseBar } from './options.ts';

/** Takes the bets in, and hands back the part of the largest that nobody matched. */
function collectBets(players: readonly HandPlayer[]): HandPlayer[] {
  const matched = itemAt(
    players.map(({ bet }) => bet).sort((a, b) => b - a),
    1,
  );
  return players.map(({ stack, bet, staked, folded }) => {
    const back = folded ? 0 : Math.max(0, bet - matched);
    return { stack: stack + back, bet: 0, staked: staked - back, folded, actedAt: null };
  });
}

/** Gives the turn to the next player with a decision, going on to the next street if none has. */
function passTurn(hand: Hand, first: number): Hand {
  const inHand = contenders(hand);
  const toAct = clockwiseFrom(hand, first).find((player) => hasDecision(hand, player));
  if (inHand.length > 1 && toAct !== undefined) return { ...hand, toAct };

  const players = collectBets(hand.players);
  const collected = { ...hand, players, price: 0, fullRaise: hand.setup.minBet, toAct: null };
  const street = STREETS[STREETS.indexOf(hand.street) + 1];
  const withChips = inHand.filter((player) => itemAt(players, player).stack > 0);
  return street && withChips.length > 1 ? passTurn({ ...collected, street }, 0) : collected;
}

/** Posts the antes and blinds. */
export function startHand(setup: HandSetup): Hand {
  const isBigBlindAnte = setup.antesAreDead && setup.antes.filter(Boolean).length === 1;
  const players = setup.stacks.map((stack, index): HandPlayer => {
    const blind = itemAt(setup.blinds, index);
    // A short stack pays an ordinary ante before its blind, and a big-blind ante after it.
    const forAnte = isBigBlindAnte ? Math.max(0, stack - blind) : stack;
    const ante = Math.min(forAnte, itemAt(setup.antes, index));
    const bet = Math.min(stack - ante, blind);
    const staked = setup.antesAreDead ? bet : bet + ante;
    return { stack: stack - ante - bet, bet, staked, folded: false, actedAt: null };
  });
  const price = Math.max(...setup.blinds);
  const hand: Hand = {
    setup,
    players,
    moves: [],
    street: 'preflop',
    toAct: null,
    price,
    fullRaise: Math.max(price, setup.minBet),
    deadChips: total(setup.stacks) - total(players.map(({ stack, staked }) => stack + staked)),
  };
  return passTurn(hand, setup.bigBlind + 1);
}

function raiseFault(hand: Hand, { player, raise }: Options, to: number): string | null {
  if (!raise) return raiseBar(hand, player);
  const what = hand.price === 0 ? 'bet is' : 'raise is to';
  if (!Number.isInteger(to)) return 'A bet is a whole number of chips.';
  if (to < raise.min) return `The smallest ${what} ${raise.min}.`;
  return to > raise.max ? `The largest ${what} ${raise.max}.` : null;
}

function kindOf(move: Move, price: number, added: number): PlayedMove['kind'] {
  if (move.kind === 'raise') return price === 0 ? 'bet' : 'raise';
  return move.kind === 'call' && added === 0 ? 'check' : move.kind;
}

export function play(hand: Hand, player: number, move: Move): Hand | Illegal {
  const options = optionsOf(hand);
  if (!options) return illegal('The betting is over.');
  if (options.player !== player) return illegal('It is another player’s turn.');
  const fault = move.kind === 'raise' && raiseFault(hand, options, move.to);
  if (fault) return illegal(fault);

  const { stack, bet, staked } = itemAt(hand.players, player);
  const folded = move.kind === 'fold';
  const to = move.kind === 'raise' ? move.to : bet + (folded ? 0 : options.call);
  const added = to - bet;
  const price = Math.max(hand.price, to);
  const after = { stack: stack - added, bet: to, staked: staked + added, folded, actedAt: price };
  const kind = kindOf(move, hand.price, added);
  return passTurn(
    {
      ...hand,
      players: hand.players.map((each, index) => (index === player ? after : each)),
      moves: [...hand.moves, { player, street: hand.street, kind, to, allIn: added === stack }],
      price,
      fullRaise: Math.max(hand.fullRaise, price - hand.price),
    },
    player + 1,
  );
}

function moveOf({ kind, to }: PlayedMove): Move {
  if (kind === 'bet' || kind === 'raise') return { kind: 'raise', to };
  return { kind: kind === 'fold' ? 'fold' : 'call' };
}

/** The hand as it stood before its last move. */
export function withoutLastMove({ setup, moves }: Hand): Hand {
  return moves.slice(0, -1).reduce((hand, played) => {
    const next = play(hand, played.player, moveOf(played));
    if (isIllegal(next)) throw new Error(`A played move does not replay: ${next.message}`);
    return next;
  }, startHand(setup));
}
