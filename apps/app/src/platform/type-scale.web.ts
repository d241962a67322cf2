export const FONT_FAMILY: string = 'Inter, system-ui, sans-serif';

const BROWSER_DEFAULT_PX = 16;
const scale =
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;

export function textSize(points: number): number {
  // React Native's types know only numbers; its web renderer takes any CSS length.
  return `${points / BROWSER_DEFAULT_PX}rem` as unknown as number;
}

export function textScale(): number {
  return scale;
}
