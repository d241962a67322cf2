import { booksOf, standingsOf, tournamentOf } from '@homepoker/core';
import Handshake from 'lucide-react-native/icons/handshake';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { List } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Money } from '@/ui/money';
import { Text } from '@/ui/text';
import { count, dotted, figure } from '@/ui/words';
import { DealSheet } from './deal-sheet';
import { FieldGrid } from './field-grid';
import { editingOf } from './game-setup';
import { ordinal } from './place-name';
import { PrizesSheet } from './setup/prizes-sheet';
import { holdersOf } from './words';

export function PrizesTab(): ReactElement {
  const current = useCurrentGame();
  const { game, isHost, nameOf, money } = current;
  const { payoutPct, bounty } = tournamentOf(game);
  const standings = standingsOf(game);
  const { prizes, entryCount, isOver, deal } = standings;
  const [sheet, setSheet] = useState<'deal' | 'prizes' | null>(null);
  const close = (): void => setSheet(null);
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
          `${money(booksOf(game).pot)} in the pot`,
          count(entryCount, 'entry', 'entries'),
          bounty > 0 && `${money(bounty)} of each is a bounty`,
        )}
      </Text>
      {isHost && !isOver && (
        <FieldGrid narrowest={150}>
          <Button compact icon={Pencil} label="Edit prizes" onPress={() => setSheet('prizes')} />
          <Button compact icon={Handshake} label="Make a deal" onPress={() => setSheet('deal')} />
        </FieldGrid>
      )}
      {isHost && sheet === 'deal' && <DealSheet onClose={close} />}
      {isHost && sheet === 'prizes' && <PrizesSheet {...editingOf(current)} onClose={close} />}
    </>
  );
}
