/** A browser has no address book. */
export const FromContacts = (): null => null;
