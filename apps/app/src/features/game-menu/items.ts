import { watchLinkItem } from '@/features/watch/watch-link-sheet';
import { chipsItem } from '@/features/chip-count/chips-sheet';
import { inviteItem } from '@/features/game/share-game';
import { tableItems } from '@/features/chips/menu-items';
import { outlayItems } from '@/features/outlays/menu-items';
import { editGameItem } from '@/features/scheduling/edit-game-sheet';
import { tournamentItems } from '@/features/tournament/menu-items';
import { exportGameItem } from '@/features/export/export-game';
import { renameGuestItem } from '@/features/guests/rename-guest-sheet';
import { handOverItem } from './hand-over';
import type { MenuItem } from './menu-item';
import { reopenItem } from './reopen';

/** In the order shown. */
export const MENU_ITEMS: readonly MenuItem[] = [
  editGameItem,
  ...tournamentItems,
  ...tableItems,
  ...outlayItems,
  chipsItem,
  inviteItem,
  watchLinkItem,
  renameGuestItem,
  exportGameItem,
  reopenItem,
  handOverItem,
];
