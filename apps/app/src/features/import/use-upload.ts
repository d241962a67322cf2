import { partsOf, prepareUpload } from '@homepoker/ledger-io/games';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '@/data/session';
import { newId } from '@/platform/ids';
import { deviceTimeZone } from '@/platform/locale';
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
  const { api } = useSession();
  const [stage, setStage] = useState<Uploading['stage']>(null);
  const { mutate, error } = useMutation({
    async mutationFn() {
      const params = { tableId: table.id, importId: newId() };
      const gameCount = kept.length;
      const show = (sent: number, isCommitted = false): void =>
        setStage({ importId: params.importId, sent, gameCount, isCommitted });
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
    onError: () => setStage(null),
  });
  return { stage, error: error?.message ?? null, start: () => mutate() };
}
