export const eras = `
  create table era (version bigint not null);
  insert into era (version) values (0);
`;
