import type { Refusal } from '@homepoker/core';
import type { Command, Receipt } from '@homepoker/protocol';
import type { Ports, Storage } from './ports.ts';

export interface NotSaved {
  readonly command: Command;
  readonly refusal: Refusal;
}

/** One value in storage, so that tabs agree on the order of its commands. */
interface OutboxRecord {
  readonly format: 1;
  readonly revision: number;
  readonly deviceId: string;
  readonly lastSeq: number;
  readonly commands: readonly Command[];
  readonly notSaved: readonly NotSaved[];
}

/** A user's unsent and refused commands on this device. */
export class Outbox {
  readonly key: string;
  readonly #storage: Storage;
  #record: OutboxRecord;

  constructor({ storage, newId }: Ports, userId: string) {
    this.key = `${userId}/outbox`;
    this.#storage = storage;
    this.#record = {
      format: 1,
      revision: 0,
      deviceId: newId(),
      lastSeq: 0,
      commands: [],
      notSaved: [],
    };
  }

  get deviceId(): string {
    return this.#record.deviceId;
  }

  get commands(): readonly Command[] {
    return this.#record.commands;
  }

  get notSaved(): readonly NotSaved[] {
    return this.#record.notSaved;
  }

  async reload(): Promise<void> {
    const stored = await this.#storage.get<OutboxRecord>(this.key);
    if (stored) this.#adopt(stored);
  }

  add(command: Omit<Command, 'seq'>): Promise<void> {
    return this.#change(({ commands, lastSeq }) => ({
      lastSeq: lastSeq + 1,
      commands: [...commands, { ...command, seq: lastSeq + 1 }],
    }));
  }

  /** Answered commands leave the queue; refused ones stay in sight until dismissed. */
  settle(receipts: readonly Receipt[]): Promise<void> {
    const answers = new Map(receipts.map(({ id, refusal }) => [id, refusal]));
    return this.#change(({ commands, notSaved }) => ({
      commands: commands.filter(({ id }) => !answers.has(id)),
      notSaved: [
        ...notSaved,
        ...commands.flatMap((command) => {
          const refusal = answers.get(command.id);
          return refusal ? [{ command, refusal }] : [];
        }),
      ],
    }));
  }

  dismiss(commandIds: readonly string[]): Promise<void> {
    return this.#change(({ notSaved }) => ({
      notSaved: notSaved.filter(({ command }) => !commandIds.includes(command.id)),
    }));
  }

  async #change(changes: (record: OutboxRecord) => Partial<OutboxRecord>): Promise<void> {
    // If the browser has cleared its storage, what this tab still holds is written back.
    const saved = await this.#storage.update<OutboxRecord>(this.key, (record = this.#record) => ({
      ...record,
      ...changes(record),
      revision: record.revision + 1,
    }));
    this.#adopt(saved);
  }

  #adopt(record: OutboxRecord): void {
    const isStale = record.deviceId === this.deviceId && record.revision <= this.#record.revision;
    if (!isStale) this.#record = record;
  }
}
