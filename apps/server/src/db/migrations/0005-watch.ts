import { statements } from './statements.ts';

export const watch = statements(`
  create table "watchLinks" (
    "gameId" text not null primary key references games (id) on delete cascade,
    code text not null unique
  );
`);
