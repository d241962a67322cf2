/** The latest from one person to another. */
export interface Nudge {
  payeeId: string;
  payerId: string;
  sentAt: number;
}

declare module '../db/schema.ts' {
  interface Schema {
    nudges: Nudge;
  }
}
