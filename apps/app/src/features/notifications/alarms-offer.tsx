import { UNFINISHED } from '@homepoker/core';
import { type ReactElement, useEffect, useState } from 'react';
import { useLocalHome } from '@/data/home';
import { useUser } from '@/data/session';
import { askToBePunctual } from '@/platform/notifications';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { ALARMS_TITLE, ALARMS_WHY } from './kinds';
import { ask, isFirstAsking } from './permissions';

/** Android withholds alarms by default and has no prompt for them, so a host is asked here, once. */
export function AlarmsOffer(): ReactElement | null {
  const { id } = useUser();
  const hostsTournament = useLocalHome().games.some(
    ({ type, hostId, status }) =>
      type === 'tournament' && hostId === id && UNFINISHED.includes(status),
  );
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    if (hostsTournament) void isFirstAsking('alarms').then((isFirst) => isFirst && setIsOpen(true));
  }, [hostsTournament]);

  if (!isOpen) return null;
  const close = (): void => setIsOpen(false);
  return (
    <Sheet
      title={ALARMS_TITLE}
      onClose={close}
      footer={
        <>
          <Button
            kind="gold"
            label="Allow alarms"
            onPress={() => ask(askToBePunctual).finally(close)}
          />
          <Button kind="quiet" label="Not now" onPress={close} />
        </>
      }
    >
      <Text tone="muted">{ALARMS_WHY} You can also allow them later, in Settings.</Text>
    </Sheet>
  );
}
