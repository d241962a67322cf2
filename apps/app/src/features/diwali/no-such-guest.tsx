import { isRefusal, tidyName } from '@homepoker/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTable } from '@/data/home';
import { useCurrentGame } from '@/features/game/current-game';
import { readPlayers, sittingOut } from '@/features/game/newcomers';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/text';

interface NoSuchGuestProps {
  readonly search: string;
  readonly seatIds: readonly string[];
}

/** A name that the host cannot find is most likely someone who has just arrived. */
export function NoSuchGuest({ search, seatIds }: NoSuchGuestProps): ReactElement {
  const { game, isHost, act } = useCurrentGame();
  const known = sittingOut(game, useTable(game.tableId), new Set(seatIds));
  const players = readPlayers(game, search, known);
  return (
    <Card>
      <Text tone="muted">Nobody here has that name.</Text>
      {isHost && !isRefusal(players) && players.length === 1 && (
        <Button
          icon={UserPlus}
          label={`Add ${tidyName(search)}`}
          onPress={() => act({ type: 'addPlayers', players })}
        />
      )}
    </Card>
  );
}
