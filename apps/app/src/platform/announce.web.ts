/** A browser reads out the `alert` and `status` roles by itself. */
export function useAnnouncement(): void {}
