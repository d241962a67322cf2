export const push = `
  create table deadlines (
    kind text not null,
    "subjectId" text not null,
    "dueAt" bigint not null,
    "tryAt" bigint not null,
    failures integer not null,
    primary key (kind, "subjectId")
  );
  create index "deadlinesByTime" on deadlines ("tryAt");

  create table "signInAttempts" (
    "nonceHash" text not null primary key,
    "expiresAt" bigint not null,
    "secretHash" text,
    "returnTo" text check ("returnTo" in ('web', 'app')),
    "ticketHash" text unique,
    answer text
  );
  create index "signInAttemptsByExpiry" on "signInAttempts" ("expiresAt");

  create table "appleGrants" (
    "userId" text not null references users (id),
    "clientId" text not null,
    "refreshToken" text not null,
    primary key ("userId", "clientId")
  );

  create table phones (
    "sessionHash" text not null primary key references sessions ("tokenHash") on delete cascade,
    channel text not null check (channel in ('apns', 'apnsSandbox', 'fcm')),
    token text not null unique,
    "ringsFor" text not null
  );

  create table "mutedPushKinds" (
    "userId" text not null references users (id) on delete cascade,
    kind text not null,
    primary key ("userId", kind)
  );

  create table pushes (
    id text not null,
    "sessionHash" text not null,
    message text not null,
    "createdAt" bigint not null,
    "sendAt" bigint not null,
    primary key (id, "sessionHash")
  );
  create index "pushesByTime" on pushes ("sendAt");
`;
