// The small queries on how far a game has got.
import { prepared } from '../db/prepared.ts';
import type { Schema } from '../db/schema.ts';

export const readVersion = prepared((sql, { gameId }: { gameId: string }) =>
  sql.selectFrom('games').select('version').where('id', '=', gameId),
);

/** A write takes the row's lock on both databases. */
export const lockVersion = prepared((sql, { gameId }: { gameId: string }) =>
  sql
    .updateTable('games')
    .set((column) => ({ version: column.ref('version') }))
    .where('id', '=', gameId)
    .returning('version'),
);

export const saveMark = prepared((sql, mark: Schema['outboxMarks']) =>
  sql
    .insertInto('outboxMarks')
    .values(mark)
    .onConflict((conflict) =>
      conflict.columns(['gameId', 'outbox']).doUpdateSet({ seq: mark.seq }),
    ),
);
