// A phone's store updates the app.
export function useIsOutdated(): boolean {
  return false;
}

export function lookForNewRelease(): void {}

export function takeUpNewRelease(): void {}

export function takeUpWhenUnseen(): () => void {
  return () => undefined;
}
