export interface DeadlineRow {
  kind: string;
  subjectId: string;
  dueAt: number;
  /** `dueAt`, or later once its handler has failed. */
  tryAt: number;
  failures: number;
}

declare module '../db/schema.ts' {
  interface Schema {
    deadlines: DeadlineRow;
  }
}
