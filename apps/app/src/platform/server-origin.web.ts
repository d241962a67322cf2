export const HOME_ORIGIN: string = window.location.origin;

export const pathAfterSwitch: undefined = undefined;

export function serverOrigin(): string {
  return HOME_ORIGIN;
}

export const switchServer: null = null;
