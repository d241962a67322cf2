/** The addresses that open the phone app where it is installed. */
export const APP_LINK_PREFIXES = ['/join/', '/claim/', '/watch/', '/link'] as const;
