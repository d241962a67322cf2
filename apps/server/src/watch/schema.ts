export interface WatchLink {
  gameId: string;
  code: string;
}

declare module '../db/schema.ts' {
  interface Schema {
    watchLinks: WatchLink;
  }
}
