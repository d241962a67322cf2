import type { ReactNode } from 'react';
import type { SeatChoice } from '@/features/dealt/seat-marks';

/** What a game puts around its table, whether the cards are real or dealt. */
export interface TableFrame {
  readonly title: string;
  readonly subtitle: string;
  readonly actions: ReactNode;
  readonly aside: ReactNode;
  readonly avatarOf: (seatId: string) => string | null;
  readonly choice: SeatChoice;
}
