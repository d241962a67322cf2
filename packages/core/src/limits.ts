export const LIMITS = {
  seatsPerGame: 200,
  entriesPerGame: 5_000,
  peoplePerTable: 500,
  tablesPerUser: 100,
  signInsPerUser: 100,
  gamesOnHome: 200,
  amountInUnits: 10_000_000_000,
  chips: 1_000_000_000,
  nameCharacters: 60,
  placeCharacters: 200,
  handleCharacters: 100,
  /** The start of the year 10000, which no calendar format can write. */
  instant: 253_402_300_800_000,
  requestBytes: 256_000,
  commandsPerRequest: 200,
  gamesWatchedPerSocket: 100,
} as const;
