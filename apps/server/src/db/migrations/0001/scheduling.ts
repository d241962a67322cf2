export const scheduling = `
  create table nudges (
    "payeeId" text not null references users (id),
    "payerId" text not null references users (id),
    "sentAt" bigint not null,
    primary key ("payeeId", "payerId")
  );
  create index "nudgesByPayer" on nudges ("payerId");
`;
