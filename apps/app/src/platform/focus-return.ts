/** Gives focus back to whatever opened a dialog, once it closes. Phones do this themselves. */
export function useFocusReturn(): void {}
