// The race is followed from before anyone is likely to have finished until everyone has.
const EARLIEST = 1e-14;
const LATEST = 36;

/**
 * What each stack is worth under the Independent Chip Model, to about 12 digits.
 *
 * The model is a race in which each player finishes at a random time, at a rate in proportion to
 * their chips. Summing over finishing orders doubles in cost with each player. Integrating over
 * the time of the race gives the same values, at a cost of about players × prizes for each moment.
 */
export function icmValues(stacks: readonly number[], prizes: readonly number[]): number[] {
  const total = stacks.reduce((soFar, stack) => soFar + stack, 0);
  const rates = stacks.map((stack) => stack / total);
  const paid = Math.min(prizes.length, stacks.length);
  const values = stacks.map(() => 0);
  // Row i, column k: the prize to expect with k players ahead, and those from i on still to count.
  const expected = Array.from({ length: stacks.length + 1 }, () => new Float64Array(paid + 1));
  expected.at(-1)?.set(prizes.slice(0, paid));

  const step = Math.min(0.25, 0.7 / Math.sqrt(paid));
  const end = LATEST / Math.min(...rates);
  for (let time = EARLIEST; time < end; time *= Math.exp(step)) {
    const finished = rates.map((rate) => -Math.expm1(-rate * time));
    for (let player = stacks.length - 1; player > 0; player -= 1) {
      const [row, later] = [expected[player], expected[player + 1]] as [Float64Array, Float64Array];
      const chance = finished[player] ?? 0;
      for (let k = 0; k < paid; k += 1) {
        row[k] = (1 - chance) * (later[k] ?? 0) + chance * (later[k + 1] ?? 0);
      }
    }
    // The chance that exactly k of the players before this one have finished.
    const ahead = new Float64Array(paid + 1).fill(1, 0, 1);
    rates.forEach((rate, player) => {
      const later = expected[player + 1] as Float64Array;
      const chance = finished[player] ?? 0;
      let prize = 0;
      for (let k = paid - 1; k >= 0; k -= 1) {
        const likelihood = ahead[k] ?? 0;
        prize += likelihood * (later[k] ?? 0);
        ahead[k + 1] = (ahead[k + 1] ?? 0) + likelihood * chance;
        ahead[k] = likelihood * (1 - chance);
      }
      values[player] = (values[player] ?? 0) + prize * rate * time * Math.exp(-rate * time) * step;
    });
  }
  return values;
}
