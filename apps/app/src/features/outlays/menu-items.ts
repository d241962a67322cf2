import { POINTS, RECORDING } from '@homepoker/core';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Landmark from 'lucide-react-native/icons/landmark';
import Pizza from 'lucide-react-native/icons/pizza';
import type { MenuItem } from '@/features/game-menu/menu-item';
import type { CurrentGame } from '@/features/game/current-game';
import { CostSheet } from './cost-sheet';
import { RecordPaymentSheet } from './record-payment-sheet';
import { UpFrontSheet } from './up-front-sheet';

export function recordsOutlays({ game, isHost }: CurrentGame): boolean {
  return isHost && RECORDING.includes(game.status) && game.currency !== POINTS;
}

export const outlayItems: readonly MenuItem[] = [
  {
    title: 'Paid up front',
    detail: 'Everyone handed the banker their buy-in',
    icon: Landmark,
    isOffered: (current) => recordsOutlays(current) && current.game.type !== 'diwali',
    Sheet: UpFrontSheet,
  },
  {
    title: 'Record a payment',
    detail: 'Cash handed over, or a loan',
    icon: ArrowRightLeft,
    isOffered: recordsOutlays,
    Sheet: RecordPaymentSheet,
  },
  {
    title: 'Shared cost',
    detail: 'Food, drinks or the room',
    icon: Pizza,
    isOffered: recordsOutlays,
    Sheet: CostSheet,
  },
];
