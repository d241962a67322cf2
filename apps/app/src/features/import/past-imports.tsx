import type { ImportLine } from '@homepoker/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useApiMutation } from '@/data/queries';
import { useSession } from '@/data/session';
import { deviceTimeZone } from '@/platform/locale';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { formatInstant } from '@/ui/time';
import { count, dotted } from '@/ui/words';
import { PagedList } from './paged-list';

const POLL_MS = 400;

function isUnderWay({ status }: ImportLine): boolean {
  return status === 'saving' || status === 'undoing';
}

/** Follows any import that is under way, and one that is expected. */
export function useImports(tableId: string, expectedId?: string): UseQueryResult<ImportLine[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['imports', tableId, expectedId],
    queryFn: async () =>
      (await api('GET /api/tables/:tableId/imports', { params: { tableId } })).imports,
    gcTime: 0,
    refetchInterval: ({ state: { data } }) =>
      (data?.some(isUnderWay) ?? Boolean(expectedId)) && POLL_MS,
  });
}

interface UndoSheetProps {
  readonly tableId: string;
  readonly line: ImportLine;
  readonly onUndone?: () => void;
  readonly onClose: () => void;
}

export function UndoSheet({ tableId, line, onUndone, onClose }: UndoSheetProps): ReactElement {
  const undo = useApiMutation('DELETE /api/tables/:tableId/imports/:importId', onUndone ?? onClose);
  return (
    <ConfirmSheet
      title="Undo this import?"
      message={`The ${count(line.added, 'game')} from ${line.source} will leave History and Stats, with any changes made since. You can import the file again.`}
      error={undo.error?.message}
      confirm={{
        label: 'Undo import',
        busy: undo.isPending,
        onPress: () => undo.mutate({ params: { tableId, importId: line.id } }),
      }}
      onClose={onClose}
    />
  );
}

function outcomeOf({ status, failure, added, handled, gameCount }: ImportLine): string {
  if (status === 'saving') return `Saved ${handled} of ${count(gameCount, 'game')}`;
  if (status === 'undoing') return `Undoing, ${count(added, 'game')} left`;
  if (status === 'undone') return failure ? `Not saved. ${failure}` : 'Undone';
  return count(added, 'game');
}

export function PastImports({ tableId }: { readonly tableId: string }): ReactElement | null {
  const lines = useImports(tableId).data ?? [];
  const [undoing, setUndoing] = useState<ImportLine | null>(null);
  if (lines.length === 0) return null;
  const row = (line: ImportLine): ReactElement => (
    <ListRow
      key={line.id}
      title={line.source}
      detail={dotted(
        outcomeOf(line),
        line.importedBy,
        formatInstant(line.createdAt, 'dayYear', deviceTimeZone()),
      )}
      actions={
        (line.status === 'saved' || line.status === 'saving') &&
        line.added > 0 && (
          <Button
            compact
            label="Undo"
            spoken={`Undo ${line.source}`}
            onPress={() => setUndoing(line)}
          />
        )
      }
    />
  );
  return (
    <Section title="Imported before">
      <PagedList items={lines} what="import" row={row} />
      {undoing && <UndoSheet tableId={tableId} line={undoing} onClose={() => setUndoing(null)} />}
    </Section>
  );
}
