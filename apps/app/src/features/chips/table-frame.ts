import type { ReactNode } from 'react';
import type { SeatChoice } from '@/features/dealt/seat-marks';
import type { Likeness } from '@/features/dealt/seats';

/** What a game puts around its table, whether the cards are real or dealt. */
export interface TableFrame {
  readonly title: string;
  readonly subtitle: ReactNode;
  readonly actions: ReactNode;
  readonly aside: ReactNode;
  readonly nameOf: (seatId: string) => string;
  readonly isTournament: boolean;
  readonly avatarOf: (seatId: string) => Likeness;
  readonly choice: SeatChoice;
}
