import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Coins from 'lucide-react-native/icons/coins';
import Download from 'lucide-react-native/icons/download';
import type { MenuItem } from '@/features/game-menu/menu-item';
import { HandsSheet } from './hands-sheet';
import { SeatOrderSheet } from './seat-order-sheet';
import { StakesSheet } from './stakes-sheet';

export const stakesItem: MenuItem = {
  title: 'Table set-up',
  detail: 'Blinds, and how the moves are entered',
  icon: Coins,
  isOffered: ({ game: { holdem, mode }, check }) =>
    holdem !== undefined &&
    (mode === 'chips' || holdem.blinds !== null) &&
    !check({ type: 'setHoldem', holdem }),
  Sheet: StakesSheet,
};

export const tableItems: readonly MenuItem[] = [
  stakesItem,
  {
    title: 'Seat order',
    detail: 'Match how people sit',
    icon: ArrowDownUp,
    isOffered: ({ game, isHost }) => isHost && game.mode === 'chips' && game.status === 'live',
    Sheet: SeatOrderSheet,
  },
  {
    title: 'My hands',
    detail: 'Download the hands that you played',
    icon: Download,
    isOffered: ({ game, mySeat }) =>
      game.mode === 'dealt' && game.startedAt !== null && mySeat !== undefined,
    Sheet: HandsSheet,
  },
];
