export const rateLimits = `
  create table "rateLimits" (
    "keyHash" text not null primary key,
    used integer not null,
    "resetsAt" bigint not null
  );
`;
