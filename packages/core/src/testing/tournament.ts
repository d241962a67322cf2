/** Four 15-minute levels with a break after the third, paying 70/30. `changes` replace any of it. */
export const tournamentSetup = (changes = {}) => ({
  type: 'tournament',
  name: 'January tournament',
  tournament: {
    payoutPct: [70, 30],
    payoutStep: 0,
    bounty: 0,
    reentryAllowed: false,
    lastEntryLevel: null,
    rebuy: null,
    addOn: null,
    startingStack: 10_000,
    levels: [50, 100, 150, 200].map((small, index) => ({
      small,
      big: small * 2,
      ante: 0,
      minutes: 15,
      breakMinutes: index === 2 ? 10 : 0,
    })),
    ...changes,
  },
});

export const bustOut = (seatId, ...winnerIds) => ({
  type: 'bustOut',
  out: [{ seatId, winnerIds, stack: null }],
});
