import type { CurrentGame } from '@/features/game/current-game';
import { locale } from '@/platform/locale';

const alphabet = new Intl.Collator(locale, { numeric: true });

/** In a large field, people look for a name and not for who came first. */
export function inNameOrder(seatIds: Iterable<string>, { nameOf }: CurrentGame): string[] {
  return [...seatIds].sort((a, b) => alphabet.compare(nameOf(a), nameOf(b)));
}
