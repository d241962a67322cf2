import type { ReactElement } from 'react';
import { useApiQuery } from '@/data/queries';
import type { ClosableProps } from '@/features/game-menu/menu-item';
import { useCurrentGame } from '@/features/game/current-game';
import { QueryState } from '@/features/shell/query-state';
import { saveFile } from '@/platform/save-file';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { count } from '@/ui/words';

export function HandsSheet({ onClose }: ClosableProps): ReactElement {
  const { id: gameId, name } = useCurrentGame().game;
  const query = useApiQuery('GET /api/games/:gameId/hands', { params: { gameId } });
  const { hands = 0, phh = '' } = query.data ?? {};
  const save = (): Promise<void> =>
    saveFile({ name: `${name}.phhs`, mimeType: 'application/toml', content: phh })
      .catch(() => showToast({ tone: 'down', title: 'The file could not be saved.' }))
      .then(onClose);
  return (
    <Sheet
      title="My hands"
      onClose={onClose}
      footer={
        hands > 0 && <Button kind="gold" label={`Save ${count(hands, 'hand')}`} onPress={save} />
      }
    >
      {query.data ? (
        <Text tone="muted">
          {hands > 0
            ? 'A file in the Poker Hand History (PHH) format. It holds your own cards, and those that were shown.'
            : 'You have not finished a hand in this game yet.'}
        </Text>
      ) : (
        <QueryState query={query} />
      )}
    </Sheet>
  );
}
