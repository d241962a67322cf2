import { optionsOf, seatToAct, turnOf } from '@homepoker/holdem';
import { toStoredJson } from '../dealer/stored-json.ts';

/** Drives one dealt table through the API, on behalf of these people. */
export class DealtTable {
  constructor(server, id, people) {
    Object.assign(this, { server, id, people });
  }

  static async sit(server, id, people) {
    for (const person of people) await person.ok(`PUT /api/public/tables/${id}/seat`);
    return new DealtTable(server, id, people);
  }

  view(person = this.people[0]) {
    return person.ok(`GET /api/dealt/${this.id}`);
  }

  async table() {
    return (await this.view()).shared.table;
  }

  /** Moves the clock on to the dealer's next deadline. */
  async wait() {
    const { database, now } = this.server.services;
    const { dueAt } = await database.read((sql) =>
      sql.selectFrom('dealers').select('dueAt').where('id', '=', this.id).executeTakeFirst(),
    );
    await this.server.advance(Math.max(0, (dueAt ?? 0) - now()));
  }

  /** Changes the hand's secret cards. Holes are from the button's left, like "Ah Kd". */
  async stackDeck(holes, board) {
    const hand = { holes: holes.map((text) => text.split(' ')), board: board.split(' ') };
    await this.server.services.database.write(({ sql }) =>
      sql
        .updateTable('dealers')
        .set({ deals: toStoredJson({ hand, previous: null }) })
        .where('id', '=', this.id)
        .execute(),
    );
  }

  async personToAct() {
    for (const person of this.people) {
      const { shared, own } = await this.view(person);
      if (own && own.seatId === seatToAct(shared.table)) return person;
    }
    return null;
  }

  /** Each is 'fold', 'call', 'allIn' or an amount to raise to, made by whoever is to act. */
  async play(...moves) {
    for (const made of moves) {
      const table = await this.table();
      const to = made === 'allIn' ? optionsOf(table.hand.betting).raise.max : made;
      const move = typeof to === 'number' ? { kind: 'raise', to } : { kind: made };
      const person = await this.personToAct();
      await person.ok(`POST /api/dealt/${this.id}/moves`, { ...turnOf(table), move });
    }
  }
}
