import { booksOf, endGameAsShown, PLAIN_SETUP } from '@homepoker/core';
import { CHIPS_SETUP, tournamentSetup, units } from '@homepoker/core/testing';
import { expect } from 'vitest';
import { playChips } from '../../demo/chips.ts';
import { Night } from '../../demo/night.ts';
import { countChips, playCash, playDiwali, playTournament, startCash } from '../../demo/plays.ts';
import { newId } from '../../secrets.ts';
import { newGuest } from '../../testing/person.ts';

const GUEST_NAMES = ['Gil', 'Gill', 'Hana', 'Hanna', 'Ivo'];
const ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Auckland'];
/** Near these, a game's month and year depend on its time zone. */
const MIDNIGHTS = ['2024-01-01', '2025-01-01', '2025-07-01', '2026-01-01'].map(Date.parse);

/** People, two tables, and whatever can befall their games. Each step says whether it happened. */
export class RandomHistory {
  people = [];
  tableIds = [];
  #games = [];
  #imports = [];

  static async begin(server, dice) {
    const history = Object.assign(new RandomHistory(), { server, dice });
    for (const name of ['Asha', 'Ben', 'Carla', 'Dev', 'Elif', 'Femi']) {
      history.people.push(await server.signIn(name));
    }
    const [asha, ben, carla, dev] = history.people;
    for (const [host, ...members] of [
      [asha, ben, carla, dev],
      [ben, asha, carla],
    ]) {
      const table = await host.ok('POST /api/tables', { name: 'Table' });
      for (const member of members) await member.ok(`POST /api/invites/${table.inviteCode}`);
      history.tableIds.push(table.id);
    }
    return history;
  }

  #some(items, share) {
    return items.filter(() => this.dice.chance(share));
  }

  #anyTime() {
    return this.dice.pick(MIDNIGHTS) + this.dice.between(-14 * 3_600_000, 14 * 3_600_000);
  }

  #find(userId) {
    return this.people.find(({ id }) => id === userId);
  }

  async #anyTable() {
    const { tables } = await this.dice.pick(this.people).home();
    return tables.length > 0 ? this.dice.pick(tables) : null;
  }

  /** A game in this status and its host, if it still has one. */
  async #anyGame(status, suits = () => true) {
    const { database, games } = this.server.services;
    const found = [];
    for (const gameId of this.#games) {
      const { game } = await database.read((sql) => games.read(sql, gameId));
      const host = this.#find(game.hostId);
      if (host && game.status === status && suits(game)) found.push({ game, host });
    }
    return found.length > 0 ? this.dice.pick(found) : {};
  }

  async #play(changes, play) {
    const { dice } = this;
    const table = dice.chance(0.85) ? await this.#anyTable() : null;
    const host = table ? this.#find(table.hostId) : dice.pick(this.people);
    const members = (table?.members ?? [host.player]).map(({ id }) => this.#find(id).player);
    const players = [...this.#some(members, 0.75), ...this.#some(GUEST_NAMES, 0.3).map(newGuest)];
    if (players.length < 3) players.push(...['Jo', 'Kit', 'Lu'].map(newGuest));
    const device = {
      player: host.player,
      deviceId: host.deviceId,
      command: (gameId, action, at) => ({ ...host.command(gameId, action), at }),
      async send(commands) {
        const { receipts } = await host.post(commands);
        expect(receipts.filter(({ refusal }) => refusal)).toEqual([]);
      },
    };
    const setup = {
      ...PLAIN_SETUP,
      tableId: table?.id ?? null,
      name: 'Game',
      currency: dice.pick(['USD', 'USD', 'JPY', 'PTS']),
      buyIn: units(20),
      timeZone: dice.pick(ZONES),
      ...changes,
    };
    const night = new Night(device, setup, this.#anyTime());
    const regulars = players.map((player) => ({ ...player, skill: 1 }));
    play(night, regulars, dice);
    if (night.game.status === 'closed' && dice.chance(0.4)) night.payUp();
    await night.send();
    this.#games.push(night.id);
    return true;
  }

  cash() {
    return this.#play({}, playCash);
  }

  cashWithSecondThoughts() {
    return this.#play({}, (night, players, dice) => {
      startCash(night, players, dice);
      night.tap({ type: 'undo', entryId: night.game.entries.at(-1).id });
      night.tap({ type: 'cashOut', seatId: players[0].id, amount: units(5), playsOn: true });
      night.tap({ type: 'invite', players: [newGuest('Absent')], rsvp: 'yes' });
      countChips(night, players, dice);
      night.end();
    });
  }

  /** Everyone breaks even, in no time. */
  levelNight() {
    return this.#play({}, (night, players) => {
      night.tap({ type: 'start', players });
      for (const { id } of players) {
        night.tap({ type: 'cashOut', seatId: id, amount: units(20), playsOn: false });
      }
      night.end();
    });
  }

  unfinished() {
    return this.#play({}, startCash);
  }

  diwali() {
    return this.#play({ type: 'diwali' }, playDiwali);
  }

  tournament() {
    const setup = tournamentSetup({ bounty: units(5), reentryAllowed: true });
    return this.#play({ ...setup, currency: 'USD' }, (night, players, dice) =>
      playTournament(night, [...players, { ...newGuest('Max'), skill: 1 }], dice),
    );
  }

  chips() {
    return this.#play({ ...CHIPS_SETUP, currency: 'USD' }, (night, players, dice) =>
      playChips(night, players.slice(0, 4), dice),
    );
  }

  async #finishImports(host, tableId) {
    const read = () => host.ok(`GET /api/tables/${tableId}/imports`);
    while ((await read()).imports.some(({ status }) => status.endsWith('ing'))) {
      await this.server.advance(100);
    }
  }

  async importLedger() {
    const table = await this.#anyTable();
    if (!table || table.guests.length === 0) return false;
    const host = this.#find(table.hostId);
    const url = `/api/tables/${table.id}/imports/${newId()}`;
    const people = [this.dice.pick(table.members), this.dice.pick(table.guests)];
    await host.ok(`PUT ${url}`, {
      source: 'old.csv',
      arrival: 'history',
      timeZone: this.dice.pick(ZONES),
      gameCount: 2,
      people: people.map(({ id }) => ({ who: { id }, nameDigests: [] })),
    });
    const games = [this.#anyTime(), this.#anyTime()].map((startedAt) => {
      const net = this.dice.between(-30, 30);
      const results = [net, -net].map((each, person) => ({
        person,
        moneyIn: units(40),
        net: units(each),
      }));
      const key = String(startedAt).padStart(24, '0');
      return { key, name: 'Old game', currency: 'USD', startedAt, results, fix: null };
    });
    await host.ok(`PUT ${url}/games`, { from: 0, games });
    await host.ok(`POST ${url}/save`);
    await this.#finishImports(host, table.id);
    this.#imports.push({ host, url, tableId: table.id });
    return true;
  }

  async undoImport() {
    const { host, url, tableId } = this.#imports.pop() ?? {};
    if (!this.people.includes(host)) return false;
    await host.ok(`DELETE ${url}`);
    await this.#finishImports(host, tableId);
    return true;
  }

  /** Reopens a cash game, and moves the largest cash-out's first unit to someone else. */
  async reopen() {
    const { game, host } = await this.#anyGame(
      'closed',
      ({ type, mode }) => type === 'cash' && mode === 'ledger',
    );
    if (!game) return false;
    const [largest, other] = booksOf(game)
      .players.map(({ cashOuts }) => cashOuts.at(-1))
      .sort((a, b) => b.amount - a.amount);
    const reopened = await host.do(
      game.id,
      { type: 'reopen' },
      { type: 'correctCashOut', entryId: largest.id, amount: largest.amount - units(1) },
      { type: 'correctCashOut', entryId: other.id, amount: other.amount + units(1) },
    );
    if (this.dice.chance(0.7)) await host.do(game.id, endGameAsShown(reopened));
    return true;
  }

  async markPayment() {
    const { game, host } = await this.#anyGame('closed', ({ transfers }) => transfers.length > 0);
    if (!game) return false;
    const { id, paidAt } = this.dice.pick(game.transfers);
    await host.do(game.id, { type: 'markPaid', transferId: id, paid: paidAt === null });
    return true;
  }

  #unlessSeatedTwice({ status, body }) {
    if (status !== 200) expect(body.code).toBe('seatInUse');
    return status === 200;
  }

  async claim() {
    const guestsOf = (played) =>
      booksOf(played).players.flatMap(({ seat }) => (seat.guestId ? seat : []));
    const { game, host } = await this.#anyGame('closed', (each) => guestsOf(each).length > 0);
    if (!game) return false;
    const seat = this.dice.pick(guestsOf(game));
    const { code } = await host.ok(`POST /api/games/${game.id}/seats/${seat.id}/code`, {
      allNights: game.tableId !== null && this.dice.chance(0.5),
    });
    // Guesses are limited by the minute, and these are not guesses.
    this.server.skewMs += 3_600_000;
    const claimant = this.dice.pick(this.people);
    return this.#unlessSeatedTwice(await claimant.request('POST /api/claims', { code }));
  }

  async merge() {
    const table = await this.#anyTable();
    if (!table || table.guests.length < 2) return false;
    const from = this.dice.pick(table.guests);
    const into = this.dice.pick(table.guests.filter((guest) => guest !== from));
    const route = `POST /api/tables/${table.id}/guests/${from.id}/merge`;
    const host = this.#find(table.hostId);
    return this.#unlessSeatedTwice(await host.request(route, { intoId: into.id }));
  }

  async removeMember() {
    const table = await this.#anyTable();
    if (!table || table.members.length < 3) return false;
    const { id } = this.dice.pick(table.members.filter((member) => member.id !== table.hostId));
    await this.#find(table.hostId).ok(`DELETE /api/tables/${table.id}/members/${id}`);
    return true;
  }

  async deleteAccount() {
    if (this.people.length <= 4) return false;
    const leaver = this.dice.pick(this.people.slice(0, 4));
    await leaver.ok('DELETE /api/account');
    this.people = this.people.filter((person) => person !== leaver);
    return true;
  }
}
