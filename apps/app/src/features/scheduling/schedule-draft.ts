import { placeFault, type Schedule, seatLimitFault, tidyName } from '@homepoker/core';

const GRACE_MS = 3_600_000;

/** A schedule as it is being typed. `scheduledAt` is NaN while it is half typed. */
export interface ScheduleDraft extends Pick<Schedule, 'scheduledAt' | 'timeZone' | 'repeat'> {
  readonly place: string;
  readonly seatLimit: string;
}

export function draftOf({
  place,
  seatLimit,
  ...when
}: Omit<Schedule, 'repeatFrom'>): ScheduleDraft {
  const { scheduledAt, timeZone, repeat } = when;
  return { scheduledAt, timeZone, repeat, place: place ?? '', seatLimit: String(seatLimit ?? '') };
}

export function readDraft(draft: ScheduleDraft, tableId: string | null): Schedule {
  // A game that starts now shows none of the other fields, so it takes none.
  const { scheduledAt, timeZone, repeat, place, seatLimit } =
    draft.scheduledAt === null ? { ...draft, repeat: null, place: '', seatLimit: '' } : draft;
  return {
    scheduledAt,
    timeZone,
    place: tidyName(place) || null,
    seatLimit: seatLimit.trim() === '' ? null : Number(seatLimit),
    repeat: tableId === null ? null : repeat,
    repeatFrom: null,
  };
}

export type DraftFaults = Partial<Record<'scheduledAt' | 'place' | 'seatLimit', string>>;

function timeFault(scheduledAt: number | null): string | undefined {
  if (Number.isNaN(scheduledAt)) return 'Enter a whole date and time.';
  const hasPassed = scheduledAt !== null && scheduledAt < Date.now() - GRACE_MS;
  return hasPassed ? 'That time has passed. Choose a later one.' : undefined;
}

/** A time that is kept from `savedAt` may have passed. */
export function draftFaults(draft: ScheduleDraft, savedAt: number | null = null): DraftFaults {
  const { scheduledAt, place, seatLimit } = readDraft(draft, null);
  return {
    scheduledAt: scheduledAt === savedAt ? undefined : timeFault(scheduledAt),
    place: placeFault(place)?.message,
    seatLimit: seatLimitFault(seatLimit)?.message,
  };
}

export function hasFaults(faults: DraftFaults): boolean {
  return Object.values(faults).some(Boolean);
}

export function nextEvening(): number {
  const evening = new Date();
  if (evening.getHours() >= 20) evening.setDate(evening.getDate() + 1);
  return evening.setHours(20, 0, 0, 0);
}
