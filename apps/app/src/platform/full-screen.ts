/** The phone app has no browser around it to hide. */
export function fillScreen(): void {}
