/** One device's storage, which each `tab()` sees through its own handle. */
export class MemoryDisk {
  values = new Map();
  isFull = false;
  #listeners = new Set();

  tab() {
    const tab = {
      isDead: false,
      keys: async () => [...this.values.keys()],
      get: async (key) => structuredClone(this.values.get(key)),
      update: async (key, change) => {
        if (this.isFull || tab.isDead) throw new Error('The disk refused the write');
        const value = change(structuredClone(this.values.get(key)));
        this.values.set(key, structuredClone(value));
        for (const { owner, listener } of this.#listeners) if (owner !== tab) listener(key);
        return value;
      },
      remove: async (key) => void this.values.delete(key),
      onChangeElsewhere: (listener) => {
        const subscription = { owner: tab, listener };
        this.#listeners.add(subscription);
        return () => this.#listeners.delete(subscription);
      },
    };
    return tab;
  }
}

/** Time that moves only when a test says so. */
export class ManualTime {
  nowMs = Date.UTC(2027, 0, 7, 20);
  #timers = new Set();

  now = () => this.nowMs;

  after = (delayMs, run) => {
    const timer = { dueMs: this.nowMs + delayMs, run };
    this.#timers.add(timer);
    return () => this.#timers.delete(timer);
  };

  advance(ms) {
    this.nowMs += ms;
    const due = [...this.#timers].filter(({ dueMs }) => dueMs <= this.nowMs);
    for (const timer of due.sort((a, b) => a.dueMs - b.dueMs)) {
      if (this.#timers.delete(timer)) timer.run();
    }
  }
}

/** Lets every promise that is not waiting for the outside world finish. */
export const drain = () => new Promise((resolve) => setImmediate(resolve));
