export const guests = `
  create table "guestCodes" (
    code text not null primary key,
    "guestId" text references guests (id) on delete cascade,
    "gameId" text references games (id) on delete cascade,
    "claimedBy" text references users (id),
    check (("guestId" is null) <> ("claimedBy" is null))
  );
  create index "guestCodesByGuest" on "guestCodes" ("guestId");
`;
