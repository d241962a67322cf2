import { type ReactElement, useState } from 'react';
import { useSession, useSync } from '@/data/session';
import { describeAction } from '@/features/game/describe-action';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { formatInstant } from '@/ui/time';
import { count, dotted } from '@/ui/words';
import { deviceTimeZone } from '@/platform/locale';

/** What the server refused. It stays, across restarts, until it is dismissed. */
export function NotSavedNotice(): ReactElement | null {
  const changes = useSync(({ notSaved }) => notSaved.length);
  const latestReason = useSync(({ notSaved }) => notSaved.at(-1)?.refusal.message);
  const [isOpen, setIsOpen] = useState(false);
  if (changes === 0) return null;
  return (
    <>
      <Notice
        tone="down"
        title={`${count(changes, 'change')} not saved`}
        detail={latestReason}
        action={<Button kind="quiet" label="Review" onPress={() => setIsOpen(true)} />}
      />
      {isOpen && <NotSavedSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function NotSavedSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { client } = useSession();
  const notSaved = useSync((current) => current.notSaved);
  const dismiss = async (ids: string[]): Promise<void> => {
    if (ids.length === notSaved.length) onClose();
    await client.dismiss(ids);
  };
  return (
    <Sheet
      title="Not saved"
      subtitle="These are not in the books."
      onClose={onClose}
      footer={
        notSaved.length > 1 && (
          <Button
            label="Dismiss all"
            onPress={() => dismiss(notSaved.map(({ command }) => command.id))}
          />
        )
      }
    >
      {notSaved.map(({ command, refusal }) => {
        const { game } = client.game(command.gameId);
        return (
          <Row key={command.id}>
            <Column grow>
              <Text variant="strong">{describeAction(command.action, game)}</Text>
              <Text variant="caption" tone="down">
                {refusal.message}
              </Text>
              <Text variant="caption" tone="muted">
                {dotted(game?.name, formatInstant(command.at, 'weekdayTime', deviceTimeZone()))}
              </Text>
            </Column>
            <Button compact label="Dismiss" onPress={() => dismiss([command.id])} />
          </Row>
        );
      })}
    </Sheet>
  );
}
