import { PixelRatio } from 'react-native';

export const FONT_FAMILY: string = 'Inter';

/** A text size that follows the user's own setting. Phones scale text themselves. */
export function textSize(points: number): number {
  return points;
}

/** How much larger than usual the user has made text. */
export function textScale(): number {
  return PixelRatio.getFontScale();
}
