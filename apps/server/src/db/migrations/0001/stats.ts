export const stats = `
  create table results (
    "gameId" text not null references games (id),
    "personId" text not null,
    "hasAccount" integer not null check ("hasAccount" in (0, 1)),
    "tableId" text not null,
    type text not null,
    currency text not null,
    "startedAt" bigint not null,
    day text not null,
    "lengthMs" bigint not null,
    "moneyIn" bigint not null,
    result bigint not null,
    prize bigint not null,
    knockouts integer not null,
    primary key ("gameId", "personId")
  );
  create index "resultsByPerson" on results (
    "personId", "startedAt", "gameId",
    "tableId", type, currency, day, "lengthMs", result, prize, knockouts
  );

  create table standings (
    "tableId" text not null,
    year text not null,
    currency text not null,
    "personId" text not null,
    games integer not null,
    wins integer not null,
    net bigint not null,
    primary key ("tableId", year, currency, "personId")
  );

  create table rivalries (
    "userId" text not null,
    "tableId" text not null,
    "rivalId" text not null,
    currency text not null,
    type text not null,
    month text not null,
    games integer not null,
    ahead integer not null,
    behind integer not null,
    primary key ("userId", "tableId", "rivalId", currency, type, month)
  );
  create index "rivalriesByUser" on rivalries
    ("userId", "rivalId", currency, "tableId", type, month, games, ahead, behind);

  create table "openSeats" (
    "userId" text not null references users (id),
    "gameId" text not null references games (id),
    primary key ("gameId", "userId")
  );
  create index "openSeatsByUser" on "openSeats" ("userId", "gameId");
`;
