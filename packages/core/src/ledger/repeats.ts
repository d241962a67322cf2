import { type Entry, type EntryKind, isUndone } from './entry.ts';

const MADE_BY_ONE_TAP: readonly EntryKind[] = ['rebuy', 'missedRebuy', 'boxIn'];
const DOUBLE_TAP_MS = 2_000;
const OTHER_DEVICE_MS = 120_000;

export type Repeat = 'doubleTap' | 'otherDevice';

/** Whether the last entry may repeat an earlier one. */
export function lastRepeat(entries: readonly Entry[]): Repeat | undefined {
  const last = entries.at(-1);
  return last && findRepeats(entries.filter(({ seatId }) => seatId === last.seatId)).get(last.id);
}

/** The rebuys and put-ins that may have been entered twice. They count; the host decides whether to undo. */
export function findRepeats(entries: readonly Entry[]): Map<string, Repeat> {
  const repeats = new Map<string, Repeat>();
  const latestAlike = new Map<string, Map<string, Entry>>();
  for (const entry of entries) {
    if (!MADE_BY_ONE_TAP.includes(entry.kind) || isUndone(entry)) continue;
    const key = `${entry.seatId} ${entry.amount}`;
    const byDevice = latestAlike.get(key) ?? new Map<string, Entry>();
    for (const earlier of byDevice.values()) {
      const apartMs = Math.abs(entry.createdAt - earlier.createdAt);
      if (earlier.deviceId === entry.deviceId) {
        if (apartMs <= DOUBLE_TAP_MS) repeats.set(entry.id, 'doubleTap');
      } else if (apartMs <= OTHER_DEVICE_MS) {
        repeats.set(entry.id, 'otherDevice');
      }
    }
    latestAlike.set(key, byDevice.set(entry.deviceId, entry));
  }
  return repeats;
}
