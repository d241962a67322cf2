import { type RefusalCode, refuse } from '@homepoker/core';
import type { Envelope, Receipt } from '@homepoker/protocol';
import { configure } from 'safe-stable-stringify';
import type { Sql } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { Schema } from '../db/schema.ts';
import { digest } from '../secrets.ts';

const stringify = configure({ maximumDepth: 20 });
const ID_REUSED = refuse('idTaken', 'This id was already used for a different command.');

const findReceipts = prepared((sql, ...commands: { id: string }[]) =>
  sql
    .selectFrom('receipts')
    .selectAll()
    .where(
      'id',
      'in',
      commands.map(({ id }) => id),
    ),
);
const insertReceipts = prepared((sql, ...rows: Schema['receipts'][]) =>
  sql.insertInto('receipts').values(rows),
);

/** The answers given to commands. Only a hash of each command is kept, so no name is. */
export class Receipts {
  readonly #userId: string;
  readonly #known: Map<string, Schema['receipts']>;
  readonly #added: Schema['receipts'][] = [];

  private constructor(userId: string, rows: readonly Schema['receipts'][]) {
    this.#userId = userId;
    this.#known = new Map(rows.map((row) => [row.id, row]));
  }

  static async load(sql: Sql, userId: string, commands: readonly Envelope[]): Promise<Receipts> {
    return new Receipts(userId, await findReceipts(sql, ...commands));
  }

  find(command: Envelope): Receipt | null {
    const row = this.#known.get(command.id);
    if (!row) return null;
    const { id, contentHash, refusalCode, refusalMessage } = row;
    if (contentHash !== this.#hash(command)) return { id, refusal: ID_REUSED };
    return {
      id,
      refusal:
        refusalCode === null ? null : refuse(refusalCode as RefusalCode, refusalMessage ?? ''),
    };
  }

  add(command: Envelope, refusal: Receipt['refusal'], now: number): Receipt {
    const row = {
      id: command.id,
      gameId: command.gameId,
      contentHash: this.#hash(command),
      refusalCode: refusal?.code ?? null,
      refusalMessage: refusal?.message ?? null,
      createdAt: now,
    };
    this.#known.set(row.id, row);
    this.#added.push(row);
    return { id: row.id, refusal };
  }

  async save(sql: Sql): Promise<void> {
    await insertReceipts(sql, ...this.#added);
  }

  #hash({ gameId, action }: Envelope): string {
    return digest(stringify([this.#userId, gameId, action]) ?? '');
  }
}
