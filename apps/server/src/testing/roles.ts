// A feature's `access-rows.ts` gives the status that each role gets, in the order of ROLES.
export const ROLES = ['nobody', 'stranger', 'removed', 'member', 'host'];
export const SIGNED_IN = [401, 200, 200, 200, 200];
export const MEMBERS = [401, 404, 404, 200, 200];
export const HOST = [401, 404, 404, 403, 200];
export const EVERYONE = [200, 200, 200, 200, 200];
