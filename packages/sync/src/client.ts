import { type Action, decide, isMark, isRefusal, type Refusal, refuse } from '@homepoker/core';
import type { CommandReply, GameUpdate, ServerMessage } from '@homepoker/protocol';
import { DealtTables } from './dealt-tables.ts';
import { Live } from './live.ts';
import { type NotSaved, Outbox } from './outbox.ts';
import type { Cancel, Ports } from './ports.ts';
import { type Author, type LocalGame, replay } from './replay.ts';
import { Sender } from './sender.ts';
import { ServerClock } from './server-clock.ts';
import { takingTurns } from './turns.ts';
import { Views } from './views.ts';
import { Watches } from './watches.ts';

export type Connection = 'connecting' | 'online' | 'offline' | 'signedOut';

/** `home` means that what Home shows may have changed on the server. */
export type SyncEvent = 'change' | 'home';

const SIGNED_OUT = refuse('signedOut', 'Sign in again to make changes.');
const NOT_STORED = refuse(
  'deviceStorage',
  'Not recorded: this device could not save it. Free some space and try again.',
);

// These writes only refresh copies of what the server holds.
function ignoreFailure(write: Promise<unknown>): void {
  write.catch(() => undefined);
}

/** One user's games on one device: what to show, what to send, and the connection for both. */
export class SyncClient {
  readonly userId: string;
  readonly clock: ServerClock;
  readonly dealt: DealtTables;
  readonly #ports: Ports;
  readonly #outbox: Outbox;
  readonly #views: Views;
  readonly #sender: Sender;
  readonly #live: Live;
  readonly #watches: Watches;
  readonly #locals = new Map<string, { local: LocalGame; revision: number }>();
  readonly #gone = new Set<string>();
  readonly #listeners = { change: new Set<() => void>(), home: new Set<() => void>() };
  readonly #submitInTurn = takingTurns();
  #stopListening: Cancel | null = null;
  #connection: Connection = 'signedOut';
  #serverFault: string | null = null;
  #revision = 0;

  private constructor(ports: Ports, userId: string) {
    this.userId = userId;
    this.clock = new ServerClock(ports);
    this.#ports = ports;
    this.#outbox = new Outbox(ports, userId);
    this.#views = new Views(ports, userId);
    this.#sender = new Sender(ports, this.#outbox, this.#views, {
      reached: () => this.#setConnection('online'),
      unreachable: () => this.#setConnection('offline'),
      fault: (message) => {
        if (message === this.#serverFault) return;
        this.#serverFault = message;
        this.#changed();
      },
      signedOut: () => this.setSession(null),
      replied: (reply) => this.#takeReply(reply),
      settled: ({ receipts }) => {
        this.#changed();
        if (receipts.some(({ refusal }) => refusal)) this.#emit('home');
      },
    });
    this.#live = new Live(ports, {
      opened: () => {
        this.#watches.renew();
        this.dealt.renew();
      },
      reconnected: () => {
        this.#sender.flush();
        this.#emit('home');
      },
      lost: () => this.#setConnection('offline'),
      message: (message) => this.#takeMessage(message),
      clockMeasured: (aheadMs) => ignoreFailure(this.clock.correct(aheadMs)),
    });
    this.#watches = new Watches(this.#live, this.#outbox, this.#views);
    this.dealt = new DealtTables(this.#live);
  }

  static async open(ports: Ports, userId: string): Promise<SyncClient> {
    const client = new SyncClient(ports, userId);
    client.#stopListening = ports.storage.onChangeElsewhere((key) =>
      ignoreFailure(client.#reload(key)),
    );
    await Promise.all([client.#outbox.reload(), client.clock.load()]);
    await client.#views.load(new Set(client.unsent.map(({ gameId }) => gameId)));
    return client;
  }

  get connection(): Connection {
    return this.#connection;
  }

  /** Why the server, though it answers, is not taking some of the outbox. */
  get serverFault(): string | null {
    return this.unsent.length > 0 ? this.#serverFault : null;
  }

  /** Rises whenever anything that this client shows has changed. */
  get revision(): number {
    return this.#revision;
  }

  /** Where the outbox is kept. All of this user's keys in storage start with `<user id>/`. */
  get outboxKey(): string {
    return this.#outbox.key;
  }

  get unsent(): Outbox['commands'] {
    return this.#outbox.commands;
  }

  get notSaved(): readonly NotSaved[] {
    return this.#outbox.notSaved;
  }

  on(event: SyncEvent, listener: () => void): Cancel {
    this.#listeners[event].add(listener);
    return () => void this.#listeners[event].delete(listener);
  }

  /** With no session, games stay readable and the outbox waits for this user to sign in. */
  setSession(session: string | null): void {
    this.#setConnection(session === null ? 'signedOut' : 'connecting');
    this.#live.setSession(session);
    this.#sender.setSession(session);
  }

  /** Call when the app returns to the front, or the network comes or goes. */
  networkChanged(mayBeOnline: boolean): void {
    if (!mayBeOnline) return this.#live.drop();
    this.#live.check();
    this.#sender.flush();
  }

  close(): void {
    this.setSession(null);
    this.#stopListening?.();
  }

  watch(gameId: string): Cancel {
    return this.#watches.add(gameId);
  }

  /** The same object until the game changes. */
  game(gameId: string): LocalGame {
    const known = this.#locals.get(gameId);
    if (known?.revision === this.#revision) return known.local;
    const commands = this.unsent.filter((command) => command.gameId === gameId);
    const local = replay(this.#views.get(gameId), commands, this.#author(), known?.local);
    this.#locals.set(gameId, { local, revision: this.#revision });
    return local;
  }

  gameIds(): string[] {
    return [...new Set([...this.#views.gameIds(), ...this.unsent.map(({ gameId }) => gameId)])];
  }

  isGone(gameId: string): boolean {
    return this.#gone.has(gameId);
  }

  /** Why the action would be refused now. For a game that is not held, only the server can say. */
  check(gameId: string, action: Action): Refusal | null {
    if (this.#connection === 'signedOut') return SIGNED_OUT;
    const { game } = this.game(gameId);
    if (!game && action.type !== 'createGame') return null;
    // Home can list a payment from a game that ended, or ended again, after this device last saw it.
    const payments = game?.status === 'closed' ? game.transfers : [];
    if (isMark(action) && !payments.some(({ id }) => id === action.transferId)) return null;
    const outcome = decide(game, action, {
      ...this.#author(),
      id: 'check',
      gameId,
      at: this.clock.now(),
    });
    return isRefusal(outcome) ? outcome : null;
  }

  /** Saves a tap to the outbox, then shows and sends it. Resolves to the command's id. */
  submit(gameId: string, action: Action): Promise<string | Refusal> {
    const command = { id: this.#ports.newId(), gameId, at: this.clock.now(), action };
    // One at a time, so that each tap is checked against those before it.
    return this.#submitInTurn(async () => {
      const refusal =
        this.check(gameId, action) ??
        (await this.#outbox.add(command).then(
          () => null,
          () => NOT_STORED,
        ));
      if (refusal) return refusal;
      this.#changed();
      this.#sender.flush();
      return command.id;
    });
  }

  async dismiss(commandIds: readonly string[]): Promise<void> {
    await this.#outbox.dismiss(commandIds);
    this.#changed();
  }

  /** Takes in a game from the server, whichever way it came. False if it left a gap. */
  receive(update: GameUpdate): boolean {
    const gameId = update.game.id;
    if (!this.#views.accept(update)) {
      this.#watches.renew(gameId);
      return false;
    }
    this.#gone.delete(gameId);
    this.#changed();
    return true;
  }

  /** The games are stored before their commands leave the outbox, so a restart shows one or the other. */
  async #takeReply({ updates, gone }: CommandReply): Promise<void> {
    if (!updates.map((update) => this.receive(update)).every(Boolean))
      throw new Error('The reply left a gap');
    for (const gameId of gone) this.#lose(gameId);
    await Promise.all(updates.map(({ game }) => this.#views.save(game.id)));
  }

  #takeMessage(message: ServerMessage): void {
    switch (message.type) {
      case 'game':
        this.receive(message.update);
        return ignoreFailure(this.#views.save(message.update.game.id));
      case 'gone':
        return this.#lose(message.gameId);
      case 'dealt':
        return this.dealt.receive(message.view);
      case 'noDealer':
        return this.dealt.lose(message.dealerId);
      case 'homeChanged':
        return this.#emit('home');
      case 'signedOut':
        return this.setSession(null);
      case 'linkOff':
        return;
      case 'pong':
        this.#setConnection('online');
        for (const [gameId, version] of Object.entries(message.versions)) {
          if (version > this.#views.versionOf(gameId)) this.#watches.renew(gameId);
        }
    }
  }

  #lose(gameId: string): void {
    if (this.#gone.has(gameId)) return;
    this.#gone.add(gameId);
    ignoreFailure(this.#views.forget(gameId));
    this.#changed();
  }

  async #reload(key: string): Promise<void> {
    await (key === this.#outbox.key ? this.#outbox.reload() : this.#views.reload(key));
    this.#changed();
    if (key === this.#outbox.key) this.#sender.flush();
  }

  #author(): Author {
    return { userId: this.userId, deviceId: this.#outbox.deviceId, locale: this.#ports.locale };
  }

  #setConnection(connection: Connection): void {
    if (connection === this.#connection) return;
    this.#connection = connection;
    this.#changed();
  }

  #changed(): void {
    this.#revision += 1;
    this.#watches.tellServer();
    this.#emit('change');
  }

  #emit(event: SyncEvent): void {
    for (const listener of this.#listeners[event]) listener();
  }
}
