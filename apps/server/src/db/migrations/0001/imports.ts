export const imports = `
  create table imports (
    id text not null primary key,
    "tableId" text not null references tables (id),
    "createdBy" text not null references users (id),
    "createdAt" bigint not null,
    source text not null,
    arrival text not null check (arrival in ('history', 'settleUp')),
    "timeZone" text not null,
    status text not null
      check (status in ('uploading', 'saving', 'saved', 'undoing', 'undone')),
    failure text,
    "gameCount" integer not null,
    handled integer not null,
    added integer not null
  );
  create index "importsByTable" on imports ("tableId", "createdAt");

  create table "importPeople" (
    "importId" text not null references imports (id) on delete cascade,
    position integer not null,
    "personId" text not null,
    "isNew" integer not null check ("isNew" in (0, 1)),
    "newName" text,
    "nameDigests" text not null,
    primary key ("importId", position)
  );

  create table "stagedNights" (
    "importId" text not null references imports (id) on delete cascade,
    position integer not null,
    night text not null,
    primary key ("importId", position)
  );

  create table "importedGames" (
    "tableId" text not null references tables (id),
    key text not null,
    "importId" text not null references imports (id),
    "gameId" text not null references games (id),
    primary key ("tableId", key)
  );
  create index "importedGamesByImport" on "importedGames" ("importId", "gameId");

  create table "nameMatches" (
    "tableId" text not null references tables (id),
    "nameDigest" text not null,
    "personId" text not null,
    primary key ("tableId", "nameDigest")
  );
`;
