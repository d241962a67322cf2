import { statements } from './statements.ts';

export const rateLimits = statements(`
  create table "rateLimits" (
    "keyHash" text not null primary key,
    used integer not null,
    "resetsAt" bigint not null
  );

  create table era (version bigint not null);
  insert into era (version) values (0);
`);
