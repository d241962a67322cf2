export const tournaments = `
  create table tournaments (
    "gameId" text not null primary key references games (id) on delete cascade,
    "payoutStep" integer not null check ("payoutStep" in (0, 1, 5, 10, 100)),
    bounty bigint not null check (bounty >= 0),
    "reentryAllowed" integer not null check ("reentryAllowed" in (0, 1)),
    "lastEntryLevel" integer check ("lastEntryLevel" >= 1),
    "rebuyPrice" bigint check ("rebuyPrice" > 0),
    "rebuyChips" bigint check ("rebuyChips" > 0),
    "addOnPrice" bigint check ("addOnPrice" > 0),
    "addOnChips" bigint check ("addOnChips" > 0),
    "startingStack" bigint not null check ("startingStack" > 0),
    check (("rebuyPrice" is null) = ("rebuyChips" is null)),
    check (("addOnPrice" is null) = ("addOnChips" is null))
  );

  create table payouts (
    "gameId" text not null references tournaments ("gameId") on delete cascade,
    place integer not null check (place >= 1),
    "basisPoints" integer not null check ("basisPoints" between 1 and 10000),
    primary key ("gameId", place)
  );

  create table levels (
    "gameId" text not null references tournaments ("gameId") on delete cascade,
    level integer not null check (level >= 1),
    small bigint not null check (small > 0),
    big bigint not null,
    ante bigint not null check (ante >= 0),
    minutes integer not null check (minutes > 0),
    "breakMinutes" integer not null check ("breakMinutes" >= 0),
    primary key ("gameId", level),
    check (big >= small)
  );

  create table "tournamentPlay" (
    "gameId" text not null primary key references games (id) on delete cascade,
    level integer not null check (level >= 1),
    "onBreak" integer not null check ("onBreak" in (0, 1)),
    "elapsedMs" bigint not null,
    "runningSince" bigint,
    "entryClosed" integer not null check ("entryClosed" in (0, 1)),
    "chairsPerTable" integer check ("chairsPerTable" >= 2),
    "announcedLevel" integer not null default 1
  );

  create table chairs (
    "gameId" text not null references "tournamentPlay" ("gameId") on delete cascade,
    position integer not null,
    "seatId" text not null,
    "table" integer not null check ("table" >= 1),
    chair integer not null check (chair >= 1),
    primary key ("gameId", "seatId"),
    unique ("gameId", "table", chair),
    foreign key ("gameId", "seatId") references seats ("gameId", id) on delete cascade
  );
`;
