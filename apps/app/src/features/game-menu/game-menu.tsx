import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { SheetList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { MENU_ITEMS } from './items';
import type { MenuItem } from './menu-item';

/** Everything that a plain night never needs. */
export function GameMenu(): ReactElement | null {
  const current = useCurrentGame();
  const [open, setOpen] = useState<MenuItem | 'menu' | null>(null);
  const offered = MENU_ITEMS.filter(({ isOffered }) => isOffered(current));
  const close = (): void => setOpen(null);
  if (offered.length === 0) return null;
  return (
    <>
      <IconButton label="More" icon={Ellipsis} onPress={() => setOpen('menu')} />
      {open === 'menu' ? (
        <Sheet title="More" onClose={close}>
          <SheetList>
            {offered.map((item) => (
              <ListRow
                key={item.title}
                title={item.title}
                detail={item.detail}
                leading={<Icon glyph={item.icon} tone="muted" />}
                onPress={() => setOpen(item)}
              />
            ))}
          </SheetList>
        </Sheet>
      ) : (
        open && <open.Sheet onClose={close} />
      )}
    </>
  );
}
