import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Lets a host who is watching the cards feel that a tap was recorded. */
export function confirmByTouch(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
