import type { KeyEvent } from './radio-keys';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

export function chooseByArrow(event: KeyEvent): void {
  const step = STEPS[event.key];
  const radio = event.currentTarget as HTMLElement;
  const group = radio.closest('[role=radiogroup]');
  if (!step || !group) return;
  event.preventDefault();
  const radios = [...group.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled=true])')];
  const next = radios.at((radios.indexOf(radio) + step) % radios.length);
  next?.focus();
  next?.click();
}
