import { tournamentSetup } from '@homepoker/core/testing';

export const actionFields = {
  out: [],
  kind: 'rebuy',
  shares: [],
  position: { level: 1, onBreak: false, elapsedMs: 0 },
  closed: true,
  chairsPerTable: 9,
  chairs: [],
  tournament: tournamentSetup().tournament,
};
