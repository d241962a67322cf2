import { stakesAt } from '@homepoker/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useClock } from '@/data/clock';
import { describeBlinds } from '@/features/dealt/words';
import { useCurrentGame } from '@/features/game/current-game';
import { Icon } from '@/ui/icon';
import { List } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { count, dotted } from '@/ui/words';
import { stakesItem } from './menu-items';

/** How a chips or dealt game will be played, for its lobby. */
export function TableSetupRow(): ReactElement | null {
  const current = useCurrentGame();
  const clock = useClock();
  const { mode, holdem, chipsPerBuyIn } = current.game;
  const [isOpen, setIsOpen] = useState(false);
  if (!holdem) return null;
  const canChange = stakesItem.isOffered(current, clock.now());
  const whoActs = holdem.ownPhones
    ? 'Players act on their own phones'
    : 'The host enters every move';
  return (
    <>
      <List>
        <ListRow
          title={mode === 'dealt' ? 'The app deals' : whoActs}
          detail={dotted(
            chipsPerBuyIn !== null && `${count(chipsPerBuyIn, 'chip')} each`,
            holdem.blinds && describeBlinds(stakesAt(current.game, 0)),
            mode === 'dealt' && 'Everyone needs an account and a connection',
          )}
          trailing={canChange && <Icon glyph={ChevronRight} tone="muted" />}
          onPress={canChange ? () => setIsOpen(true) : undefined}
        />
      </List>
      {isOpen && <stakesItem.Sheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
