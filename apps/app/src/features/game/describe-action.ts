import {
  type Action,
  type Amount,
  distinctNames,
  formatForTyping,
  type Game,
  type Player,
} from '@homepoker/core';
import { locale } from '@/platform/locale';
import { money } from '@/ui/money';
import { PLAN_NAMES, RSVP_NAMES } from './wording';

function names(players: readonly Player[]): string {
  return players.map(({ name }) => name).join(', ');
}

/** Says what a tap asked for, well enough to enter it again. The game may be out of reach by now. */
export function describeAction(action: Action, game: Game | null): string {
  const labels = distinctNames(game?.seats ?? []);
  const who = (seatId: string | undefined): string => labels.get(seatId ?? '') ?? 'a player';
  const whose = (entryId: string): string =>
    who(game?.entries.find(({ id }) => id === entryId)?.seatId);
  const figure = (amount: Amount): string =>
    game ? money(amount, game.currency) : formatForTyping(amount, locale);
  switch (action.type) {
    case 'createGame':
      return `Create ${action.setup.name}`;
    case 'editGame':
      return "Edit the game's details";
    case 'start':
      return `Start with ${names(action.players)}`;
    case 'cancel':
      return 'Cancel the game';
    case 'settle':
      return 'Settle up';
    case 'keepPlaying':
      return 'Keep playing';
    case 'invite':
      return `${names(action.players)}: ${RSVP_NAMES[action.rsvp]}`;
    case 'rsvp':
      return `Your answer: ${RSVP_NAMES[action.rsvp]}`;
    case 'removeSeat':
      return `Remove ${who(action.seatId)}`;
    case 'addPlayers':
      return `Buy in ${names(action.players)}`;
    case 'rebuy':
      return `${action.multiplier}× rebuy for ${who(action.seatId)}`;
    case 'buyIn':
      return `Buy-in of ${figure(action.amount)} for ${who(action.seatId)}`;
    case 'missedRebuy':
      return `Missed rebuy of ${figure(action.amount)} for ${who(action.seatId)}`;
    case 'cashOut':
      return `Cash-out of ${figure(action.amount)} for ${who(action.seatId)}`;
    case 'correctCashOut':
      return `Correct the cash-out for ${whose(action.entryId)} to ${figure(action.amount)}`;
    case 'undo':
      return `Undo an entry for ${whose(action.entryId)}`;
    case 'setChips':
      return 'Change the chips';
    case 'adjust':
      return `Adjust cash-outs: ${action.adjustments.map(({ seatId, amount }) => `${who(seatId)} ${figure(amount)}`).join(', ')}`;
    case 'bustOut':
      return action.out
        .map(({ seatId, winnerIds }) =>
          winnerIds.length > 0
            ? `${winnerIds.map(who).join(' and ')} knocked out ${who(seatId)}`
            : `Bust out ${who(seatId)}`,
        )
        .join(', ');
    case 'reenter':
      return `Re-entry for ${who(action.seatId)}`;
    case 'topUp':
      return `${action.kind === 'rebuy' ? 'Rebuy' : 'Add-on'} for ${who(action.seatId)}`;
    case 'deal':
      return `Deal: ${action.shares.map(({ seatId, amount }) => `${who(seatId)} ${figure(amount)}`).join(', ')}`;
    case 'pauseClock':
      return `Pause the clock in level ${action.position.level}`;
    case 'resumeClock':
      return 'Resume the clock';
    case 'moveClock':
      return `Set the clock in level ${action.position.level}`;
    case 'closeEntry':
      return action.closed ? 'Close entry' : 'Open entry again';
    case 'drawSeats':
      return 'Draw seats';
    case 'moveSeats':
      return `Move ${action.chairs.map(({ seatId, table }) => `${who(seatId)} to table ${table}`).join(', ')}`;
    case 'setTournament':
      return 'Change the blinds or prizes';
    case 'dealHand':
      return `Deal hand ${action.handNo + 1}`;
    case 'playMove': {
      const { move } = action;
      const made = move.kind === 'raise' ? `bet ${move.to}` : move.kind;
      return `Hand ${action.handNo}: ${made} for ${who(action.seatId)}`;
    }
    case 'awardPots':
      return `Hand ${action.handNo}: won by ${action.potWinners.flat().map(who).join(', ')}`;
    case 'takeBack':
      return `Take back a step of hand ${action.handNo}`;
    case 'sitOut':
      return `${action.sittingOut ? 'Sit out' : 'Deal in'} ${who(action.seatId)}`;
    case 'arrangeSeats':
      return `Seat in order: ${action.seatIds.map(who).join(', ')}`;
    case 'cashOutStack':
      return `Cash out ${who(action.seatId)}`;
    case 'pauseDealing':
      return action.paused ? 'Pause dealing' : 'Deal on';
    case 'setHoldem':
      return 'Change the blinds, or who acts';
    case 'boxIn':
      return `Put-in of ${figure(action.amount)} for ${who(action.seatId)}`;
    case 'boxOut':
      return `Take-out of ${figure(action.amount)} for ${who(action.seatId)}`;
    case 'setBox':
      return action.box === 'paper' ? 'The box was on paper' : 'The box held cash';
    case 'recordPayments':
      return action.payments
        .map(
          ({ fromSeatId, toSeatId, amount }) =>
            `${who(fromSeatId)} paid ${who(toSeatId)} ${figure(amount)}`,
        )
        .join(', ');
    case 'addCost':
      return `${action.note ?? 'A shared cost'} of ${figure(action.amount)}, paid by ${who(action.seatId)}`;
    case 'setPlan':
      return `Payment plan: ${PLAN_NAMES[action.plan]}`;
    case 'markPartPaid':
      return `Mark ${figure(action.paidSoFar)} of a payment paid`;
    case 'reopen':
      return 'Reopen the game';
    case 'setPayment':
      return `Payment of ${figure(action.amount)} from ${who(action.fromSeatId)} to ${who(action.toSeatId)}`;
    case 'clearPayment':
      return 'Remove a payment that you set';
    case 'endGame':
      return 'End game';
    case 'markPaid':
      return action.paid ? 'Mark a payment paid' : 'Mark a payment unpaid';
  }
}
