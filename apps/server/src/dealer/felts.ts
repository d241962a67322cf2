import type { Felt, Game } from '@homepoker/core';
import type { Sql } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { Schema } from '../db/schema.ts';
import { fromStoredJson, toStoredJson } from './stored-json.ts';

const upsertFelt = prepared((sql, { gameId, ...row }: Schema['felts']) =>
  sql
    .insertInto('felts')
    .values({ gameId, ...row })
    .onConflict((conflict) => conflict.column('gameId').doUpdateSet(row)),
);

/** The parts of a chips or dealt game that a ledger game lacks. */
export async function loadFelt(
  sql: Sql,
  { id, mode }: Pick<Game, 'id' | 'mode'>,
): Promise<Pick<Game, 'holdem' | 'felt'>> {
  if (mode === 'ledger') return {};
  const { small, big, ante, ownPhones, state } = await sql
    .selectFrom('felts')
    .selectAll()
    .where('gameId', '=', id)
    .executeTakeFirstOrThrow();
  const blinds = small === null || big === null || ante === null ? null : { small, big, ante };
  return {
    holdem: { blinds, ownPhones: ownPhones === 1 },
    ...(state !== null && { felt: fromStoredJson<Felt>(state) }),
  };
}

export async function saveFelt(sql: Sql, before: Game | undefined, after: Game): Promise<void> {
  const { id: gameId, holdem, felt } = after;
  if (!holdem || (holdem === before?.holdem && felt === before.felt)) return;
  await upsertFelt(sql, {
    gameId,
    small: holdem.blinds?.small ?? null,
    big: holdem.blinds?.big ?? null,
    ante: holdem.blinds?.ante ?? null,
    ownPhones: holdem.ownPhones ? 1 : 0,
    state: felt ? toStoredJson(felt) : null,
  });
}
