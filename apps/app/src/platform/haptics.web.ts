export function confirmByTouch(): void {
  if ('vibrate' in navigator) navigator.vibrate(10);
}
