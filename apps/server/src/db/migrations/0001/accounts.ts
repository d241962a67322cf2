export const accounts = `
  create table users (
    id text not null primary key,
    "displayName" text not null,
    "avatarUrl" text,
    currency text not null,
    "paymentHandle" text,
    "hasProfile" integer not null check ("hasProfile" in (0, 1)),
    "adultConfirmedAt" bigint not null,
    "createdAt" bigint not null,
    "deletedAt" bigint
  );

  create table identities (
    provider text not null,
    subject text not null,
    "userId" text not null references users (id),
    primary key (provider, subject),
    unique ("userId", provider)
  );

  create table sessions (
    "tokenHash" text not null primary key,
    "userId" text not null references users (id),
    "createdAt" bigint not null,
    "expiresAt" bigint not null
  );
  create index "sessionsByUser" on sessions ("userId");

  create table "deviceLinks" (
    "codeHash" text not null primary key,
    "userId" text not null unique references users (id),
    "expiresAt" bigint not null
  );

  create table tables (
    id text not null primary key,
    name text not null,
    "hostId" text not null references users (id),
    "inviteCode" text not null unique,
    "createdAt" bigint not null
  );

  create table members (
    "tableId" text not null references tables (id),
    "userId" text not null references users (id),
    "joinedAt" bigint not null,
    primary key ("tableId", "userId")
  );
  create index "membersByUser" on members ("userId");

  create table guests (
    id text not null primary key,
    "tableId" text references tables (id),
    name text not null,
    "accountId" text references users (id),
    "createdAt" bigint not null
  );
  create index "guestsByTable" on guests ("tableId");
  create index "guestsByAccount" on guests ("accountId") where "accountId" is not null;
`;
