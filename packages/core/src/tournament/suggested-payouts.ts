import { toAmount } from '../money/amount.ts';
import { split } from '../money/split.ts';

// The largest field for 1, 2, 3, 4 and 5 paid places. Larger fields pay about one player in seven.
const FIELD_SIZES = [3, 6, 12, 20, 35];
const SHARE_PAID = 0.15;

const CUSTOMARY = [[100], [70, 30], [50, 30, 20], [45, 27, 18, 10], [40, 25, 16, 11, 8]];

export function suggestPaidPlaces(players: number): number {
  const index = FIELD_SIZES.findIndex((size) => players <= size);
  return index >= 0 ? index + 1 : Math.ceil(players * SHARE_PAID);
}

export function suggestPayoutPct(paidPlaces: number): number[] {
  const customary = CUSTOMARY[paidPlaces - 1];
  if (customary) return [...customary];
  const weights = Array.from({ length: paidPlaces }, (_, index) => (index + 1) ** -0.9);
  const hundredthsOfAPercent = toAmount(paidPlaces <= 12 ? 50 : 10);
  return split(toAmount(100_00), weights, hundredthsOfAPercent).map((share) => share / 100);
}
