import { partsOf, prepareUpload } from '@homepoker/ledger-io/games';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '@/data/session';
import { newId } from '@/platform/ids';
import { deviceTimeZone } from '@/platform/locale';
import { useImports } from './past-imports';
import type { Draft } from './use-draft';

export interface Uploading {
  /** Null until it starts, and again if it fails. */
  readonly stage: {
    readonly importId: string;
    readonly sent: number;
    readonly gameCount: number;
    readonly isCommitted: boolean;
  } | null;
  readonly error: string | null;
  readonly start: () => void;
}

/** Sends the games in parts, and commits them only once all have arrived. */
export function useUpload({ table, title, kept, matches, arrival }: Draft): Uploading {
  const { api, queries } = useSession();
  const [stage, setStage] = useState<Uploading['stage']>(null);
  const [importId] = useState(newId);
  const { mutate, error } = useMutation({
    async mutationFn() {
      const params = { tableId: table.id, importId };
      const gameCount = kept.length;
      const show = (sent: number, isCommitted = false): void =>
        setStage({ importId, sent, gameCount, isCommitted });
      show(0);
      const upload = prepareUpload(kept, matches, table.name);
      const body = {
        source: title,
        arrival,
        timeZone: deviceTimeZone(),
        gameCount,
        people: upload.people,
      };
      await api('PUT /api/tables/:tableId/imports/:importId', { params, body });
      for (const part of partsOf(upload)) {
        await api('PUT /api/tables/:tableId/imports/:importId/games', { params, body: part });
        show(part.from + part.games.length);
      }
      await api('POST /api/tables/:tableId/imports/:importId/save', { params });
      show(gameCount, true);
    },
    onError() {
      setStage(null);
      void queries.invalidateQueries({ queryKey: ['imports'] });
    },
  });
  // A try that failed may have been committed, with only its reply lost.
  const line = useImports(table.id).data?.find(({ id }) => id === importId);
  const committed = line && {
    importId,
    sent: line.gameCount,
    gameCount: line.gameCount,
    isCommitted: true,
  };
  return {
    stage: stage ?? committed ?? null,
    error: error?.message ?? null,
    start: () => mutate(),
  };
}
