export const watch = `
  create table "watchLinks" (
    "gameId" text not null primary key references games (id) on delete cascade,
    code text not null unique
  );
`;
