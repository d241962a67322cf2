import { standingsOf, tournamentOf } from '@homepoker/core';
import Handshake from 'lucide-react-native/icons/handshake';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { List } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Money } from '@/ui/money';
import { Text } from '@/ui/text';
import { count, dotted, figure } from '@/ui/words';
import { DealSheet } from './deal-sheet';
import { ordinal } from './place-name';
import { holdersOf } from './words';

export function PrizesTab(): ReactElement {
  const { game, isHost, nameOf, money } = useCurrentGame();
  const { payoutPct, bounty } = tournamentOf(game);
  const standings = standingsOf(game);
  const { prizes, entryCount, isOver, deal } = standings;
  const [isDealing, setIsDealing] = useState(false);
  return (
    <>
      <List>
        {prizes.map((prize, index) => {
          const holders = holdersOf(index + 1, standings);
          const names = holders.map(({ seatId }) => nameOf(seatId)).join(' and ');
          const isDealt = deal && holders.some(({ dealt }) => dealt !== null);
          return (
            <ListRow
              key={index}
              testID={`prize ${index + 1}`}
              title={dotted(ordinal(index + 1), isDealt ? 'in the deal' : names)}
              detail={dotted(`${figure(payoutPct[index] ?? 0)}%`, holders.length > 1 && 'shared')}
              trailing={<Money amount={prize} currency={game.currency} />}
            />
          );
        })}
      </List>
      <Text variant="caption" tone="muted" centred>
        {dotted(
          count(entryCount, 'entry', 'entries'),
          bounty > 0 && `${money(bounty)} of each is a bounty`,
        )}
      </Text>
      {isHost && !isOver && (
        <Button icon={Handshake} label="Make a deal" onPress={() => setIsDealing(true)} />
      )}
      {isHost && isDealing && <DealSheet onClose={() => setIsDealing(false)} />}
    </>
  );
}
