import { tableSeat } from '@homepoker/holdem';
import Coffee from 'lucide-react-native/icons/coffee';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/ui/button';
import { type Glyph, Icon } from '@/ui/icon';
import { SheetList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { LastHand } from './last-hand';
import { hidingCards, setHidingCards } from './own-hand';
import type { ShownTable } from './seats';

export interface TableMenuItem {
  readonly title: string;
  readonly detail: string;
  readonly icon: Glyph;
  readonly onPress: () => unknown;
}

interface TableMenuProps {
  readonly icon: Glyph;
  readonly dealerId: string;
  readonly shown: ShownTable;
  readonly more: readonly (TableMenuItem | false)[];
  readonly onSitOut: () => unknown;
}

export function TableMenu(props: TableMenuProps): ReactElement {
  const { dealerId, shown, more, onSitOut } = props;
  const [open, setOpen] = useState<'menu' | 'lastHand' | null>(null);
  const hides = useStore(hidingCards);
  const seat = tableSeat(shown.table, shown.mySeatId ?? '');
  const close = (): void => setOpen(null);
  const items = [
    {
      title: 'Last hand',
      detail: 'Who won, and every move',
      icon: History,
      onPress: () => setOpen('lastHand'),
    },
    seat !== undefined && {
      title: hides ? 'Show my cards' : 'Hide my cards',
      detail: hides ? 'Keep them face up' : 'See them only while you press them',
      icon: hides ? Eye : EyeOff,
      onPress: () => setHidingCards(!hides),
    },
    seat?.sittingOut === false && {
      title: 'Sit out',
      detail: 'The dealer checks or folds for you until you are back',
      icon: Coffee,
      onPress: onSitOut,
    },
    ...more,
  ].filter((item) => item !== false);
  return (
    <>
      <IconButton label="Table menu" icon={props.icon} onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <Sheet title="Table menu" onClose={close}>
          <SheetList>
            {items.map(({ icon, onPress, ...words }) => (
              <ListRow
                key={words.title}
                {...words}
                leading={<Icon glyph={icon} tone="muted" />}
                onPress={() => {
                  close();
                  onPress();
                }}
              />
            ))}
          </SheetList>
        </Sheet>
      )}
      {open === 'lastHand' && (
        <Sheet title="Last hand" onClose={close}>
          <LastHand dealerId={dealerId} shown={shown} />
        </Sheet>
      )}
    </>
  );
}
