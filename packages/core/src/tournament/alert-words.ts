/** The same words, whether the server pushes them or the phone scheduled them. */
export function blindsUpWords(
  { level, small, big }: { readonly level: number; readonly small: number; readonly big: number },
  gameName: string,
): { title: string; body: string } {
  const blinds = [small, big].map((chips) => chips.toLocaleString('en-US'));
  return { title: `Blinds up: ${blinds.join(' / ')}`, body: `Level ${level} · ${gameName}` };
}
