import { watchLinkItem } from '@/features/watch/watch-link-sheet';
import { handOverItem } from './hand-over';
import type { MenuItem } from './menu-item';
import { reopenItem } from './reopen';

/** In the order shown. */
export const MENU_ITEMS: readonly MenuItem[] = [watchLinkItem, reopenItem, handOverItem];
