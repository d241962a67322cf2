export const games = `
  create table games (
    id text not null primary key,
    version bigint not null,
    "tableId" text references tables (id),
    "hostId" text not null references users (id),
    name text not null,
    type text not null check (type in ('cash', 'tournament', 'diwali')),
    mode text not null check (mode in ('ledger', 'chips', 'dealt')),
    status text not null
      check (status in ('scheduled', 'live', 'settling', 'closed', 'cancelled')),
    currency text not null,
    "buyIn" bigint not null check ("buyIn" >= 0),
    "chipsPerBuyIn" bigint check ("chipsPerBuyIn" > 0),
    plan text not null check (plan in ('standard', 'fewest', 'banker')),
    "bankerSeatId" text,
    box text not null check (box in ('cash', 'paper')),
    "timeZone" text not null,
    "scheduledAt" bigint,
    place text,
    "seatLimit" integer check ("seatLimit" >= 2),
    "repeat" text,
    "repeatFrom" bigint,
    "createdAt" bigint not null,
    "startedAt" bigint,
    "endedAt" bigint
  );
  create index "gamesByTable" on games ("tableId", status, "startedAt");
  create index "gamesByTableAndType" on games ("tableId", type, "startedAt");
  create index "gamesByHost" on games ("hostId", status, "startedAt");

  create table "chipKinds" (
    "gameId" text not null references games (id),
    position integer not null,
    colour text not null,
    value bigint not null check (value > 0),
    primary key ("gameId", colour)
  );

  create table "gameInvites" (
    "gameId" text not null primary key references games (id),
    code text not null unique
  );

  create table seats (
    "gameId" text not null references games (id),
    id text not null,
    position integer not null,
    "userId" text references users (id),
    "guestId" text references guests (id),
    rsvp text not null check (rsvp in ('invited', 'yes', 'no', 'maybe', 'waiting')),
    primary key ("gameId", id),
    unique ("userId", "gameId"),
    unique ("guestId", "gameId"),
    check ("userId" is not null or "guestId" is not null)
  );

  create table entries (
    "gameId" text not null,
    id text not null,
    position integer not null,
    version bigint not null,
    "seatId" text not null,
    kind text not null,
    amount bigint not null check (amount >= 0 or kind = 'adjustment'),
    multiplier integer,
    chips bigint check (chips >= 0),
    "replacesId" text,
    "targetSeatId" text,
    note text,
    "groupId" text,
    "createdBy" text not null references users (id),
    "createdAt" bigint not null,
    "deviceId" text not null,
    "undoneBy" text references users (id),
    "undoneAt" bigint,
    primary key ("gameId", id),
    foreign key ("gameId", "seatId") references seats ("gameId", id),
    foreign key ("gameId", "targetSeatId") references seats ("gameId", id),
    foreign key ("gameId", "replacesId") references entries ("gameId", id),
    check (("undoneBy" is null) = ("undoneAt" is null))
  );

  create table sharers (
    "gameId" text not null,
    "entryId" text not null,
    position integer not null,
    "seatId" text not null,
    primary key ("gameId", "entryId", "seatId"),
    foreign key ("gameId", "entryId") references entries ("gameId", id),
    foreign key ("gameId", "seatId") references seats ("gameId", id)
  );

  create table transfers (
    "gameId" text not null,
    id text not null,
    position integer not null,
    "fromSeatId" text not null,
    "toSeatId" text not null,
    amount bigint not null check (amount > 0),
    manual integer not null check (manual in (0, 1)),
    "paidSoFar" bigint not null check ("paidSoFar" between 0 and amount),
    "paidAt" bigint,
    primary key ("gameId", id),
    foreign key ("gameId", "fromSeatId") references seats ("gameId", id),
    foreign key ("gameId", "toSeatId") references seats ("gameId", id),
    check ("fromSeatId" <> "toSeatId"),
    check (("paidAt" is null) = ("paidSoFar" < amount))
  );
  create index "openTransfers" on transfers ("gameId") where "paidAt" is null;

  create table "outboxMarks" (
    "gameId" text not null references games (id),
    outbox text not null,
    seq bigint not null,
    primary key ("gameId", outbox)
  );

  create table receipts (
    id text not null primary key,
    "gameId" text not null,
    "contentHash" text not null,
    "refusalCode" text,
    "refusalMessage" text,
    "createdAt" bigint not null
  );
`;
