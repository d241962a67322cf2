import { statements } from './statements.ts';

export const scheduling = statements(`
  alter table games add column place text;
  alter table games add column "seatLimit" integer check ("seatLimit" >= 2);
  alter table games add column "repeat" text;
  alter table games add column "repeatFrom" bigint;

  create table nudges (
    "payeeId" text not null references users (id),
    "payerId" text not null references users (id),
    "sentAt" bigint not null,
    primary key ("payeeId", "payerId")
  );
  create index "nudgesByPayer" on nudges ("payerId");
`);
