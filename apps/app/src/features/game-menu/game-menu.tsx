import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useClock } from '@/data/clock';
import { useCurrentGame, useGamePart } from '@/features/game/current-game';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { SheetList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { MENU_ITEMS } from './items';
import type { MenuItem } from './menu-item';

interface MenuSheetProps {
  readonly onChoose: (item: MenuItem) => void;
  readonly onClose: () => void;
}

function MenuSheet({ onChoose, onClose }: MenuSheetProps): ReactElement {
  const current = useCurrentGame();
  const now = useClock().now();
  return (
    <Sheet title="More" onClose={onClose}>
      <SheetList>
        {MENU_ITEMS.filter(({ isOffered }) => isOffered(current, now)).map((item) => (
          <ListRow
            key={item.title}
            title={item.title}
            detail={item.detail}
            leading={<Icon glyph={item.icon} tone="muted" />}
            onPress={() => onChoose(item)}
          />
        ))}
      </SheetList>
    </Sheet>
  );
}

/** Everything that a plain night never needs. */
export function GameMenu(): ReactElement | null {
  const clock = useClock();
  const hasItems = useGamePart((current) =>
    MENU_ITEMS.some(({ isOffered }) => isOffered(current, clock.now())),
  );
  const [open, setOpen] = useState<MenuItem | 'menu' | null>(null);
  const close = (): void => setOpen(null);
  if (!hasItems) return null;
  return (
    <>
      <IconButton label="More" icon={Ellipsis} onPress={() => setOpen('menu')} />
      {open === 'menu' ? (
        <MenuSheet onChoose={setOpen} onClose={close} />
      ) : (
        open && <open.Sheet onClose={close} />
      )}
    </>
  );
}
