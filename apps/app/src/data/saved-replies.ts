import { storage } from '@/platform/storage';

export interface Answered<Reply> {
  readonly reply: Reply;
  /** When it was requested, by the device's own clock. */
  readonly askedAt: number;
}

/** The server's last answers, so that a screen opens at once and with no network. */
export class SavedReplies {
  readonly #prefix: string;
  readonly #replies = new Map<string, unknown>();
  #isOpen = true;

  private constructor(userId: string) {
    this.#prefix = `${userId}/reply/`;
  }

  static async load(userId: string): Promise<SavedReplies> {
    const saved = new SavedReplies(userId);
    const keys = (await storage.keys()).filter((key) => key.startsWith(saved.#prefix));
    await Promise.all(keys.map(async (key) => saved.#replies.set(key, await storage.get(key))));
    return saved;
  }

  get<Reply>(name: string): Answered<Reply> | undefined {
    return this.#replies.get(this.#prefix + name) as Answered<Reply> | undefined;
  }

  async set<Reply>(name: string, answered: Answered<Reply>): Promise<void> {
    if (!this.#isOpen) return;
    this.#replies.set(this.#prefix + name, answered);
    // It is only a copy, so a full disk need not hide the reply.
    await storage.update(this.#prefix + name, () => answered).catch(() => undefined);
  }

  close(): void {
    this.#isOpen = false;
  }
}
