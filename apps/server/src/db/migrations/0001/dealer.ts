export const dealer = `
  create table dealers (
    id text not null primary key,
    version bigint not null default 0,
    deals text,
    awaits text check (awaits in ('player', 'bot', 'nextHand', 'recheck')),
    "dueAt" bigint
  );

  create table felts (
    "gameId" text not null primary key references games (id),
    small bigint check (small > 0),
    big bigint check (big >= small),
    ante bigint check (ante >= 0),
    "ownPhones" integer not null check ("ownPhones" in (0, 1)),
    state text
  );

  create table "dealtHands" (
    "gameId" text not null references games (id),
    "handNo" integer not null,
    "endedAt" bigint not null,
    record text not null,
    primary key ("gameId", "handNo")
  );

  create table "publicTables" (
    id text not null primary key references dealers (id),
    "smallBlind" integer not null check ("smallBlind" > 0),
    "bigBlind" integer not null check ("bigBlind" >= "smallBlind"),
    "handState" text
  );

  create table wallets (
    "userId" text not null primary key references users (id),
    chips bigint not null check (chips >= 0),
    "toppedUpAt" bigint
  );

  create table "publicSeats" (
    "tableId" text not null references "publicTables" (id),
    id text not null,
    "userId" text unique references wallets ("userId"),
    position integer not null check (position between 0 and 8),
    stack bigint not null check (stack >= 0),
    timeouts integer not null,
    "sittingOutSince" bigint,
    leaving integer not null check (leaving in (0, 1)),
    primary key ("tableId", id),
    unique ("tableId", position)
  );

  create table "publicResults" (
    "userId" text not null references wallets ("userId"),
    hand integer not null,
    "playedAt" bigint not null,
    net bigint not null,
    won integer not null check (won in (0, 1)),
    chips bigint not null,
    primary key ("userId", hand)
  );

  insert into dealers (id) values ('1'), ('2'), ('3'), ('4');
  insert into "publicTables" (id, "smallBlind", "bigBlind")
    values ('1', 5, 10), ('2', 5, 10), ('3', 25, 50), ('4', 50, 100);
`;
