// Stats worked out again from the raw rows, the slow way. It shares no code with the product.

const total = (numbers) => numbers.reduce((a, b) => a + b, 0);
const amounts = (entries, ...kinds) =>
  total(entries.filter(({ kind }) => kinds.includes(kind)).map(({ amount }) => amount));

/** The tournaments of these histories: they pay 70/30, with 5 on each head and no ties. */
const BOUNTY = 500;
const PAYOUT_PCT = [70, 30];

function tournamentWinnings(entries, seatId) {
  const lives = entries.filter(({ kind }) => kind === 'buyin' || kind === 'reentry');
  const pool = amounts(lives, 'buyin', 'reentry') - BOUNTY * lives.length;
  const lastFate = (id) =>
    entries.findLastIndex(
      ({ seatId, kind }) => seatId === id && ['buyin', 'reentry', 'bustout'].includes(kind),
    );
  const outAt = (id) => (entries[lastFate(id)].kind === 'bustout' ? lastFate(id) : Infinity);
  const field = [...new Set(lives.map((entry) => entry.seatId))];
  const above = field.filter((id) => outAt(id) > outAt(seatId)).length;
  const deal = entries.find((entry) => entry.kind === 'deal' && entry.seatId === seatId);
  return {
    prize: deal ? deal.amount : (pool * (PAYOUT_PCT[above] ?? 0)) / 100,
    ownBounty: outAt(seatId) === Infinity ? BOUNTY : 0,
  };
}

function playersOf(game, seats, log) {
  const standing = log.filter(({ undoneAt }) => undoneAt === null);
  const entries = standing.filter(({ id }) => !standing.some((other) => other.replacesId === id));
  return seats.flatMap((seat) => {
    const own = entries.filter(({ seatId }) => seatId === seat.id);
    const paid = amounts(own, 'buyin', 'rebuy', 'reentry', 'boxIn', 'imported');
    const taken = amounts(own, 'cashout', 'partCashout', 'adjustment', 'boxOut', 'bounty');
    if (paid === 0 && taken === 0) return [];
    const { prize = 0, ownBounty = 0 } =
      game.type === 'tournament' ? tournamentWinnings(entries, seat.id) : {};
    return {
      id: seat.userId ?? seat.guestId,
      result: taken + prize + ownBounty - paid,
      paid,
      prize,
      knockouts: own.filter(({ kind }) => kind === 'bounty').length,
    };
  });
}

export async function recount(database) {
  const [games, seats, entries, transfers, members, users, guests] = await database.read(
    async (sql) => {
      const all = (table, order) => sql.selectFrom(table).selectAll().orderBy(order).execute();
      return [
        await all('games', 'startedAt'),
        await all('seats', 'position'),
        await all('entries', 'position'),
        await all('transfers', 'position'),
        await all('members', 'joinedAt'),
        await all('users', 'id'),
        await all('guests', 'id'),
      ];
    },
  );
  const of = (game, rows) => rows.filter(({ gameId }) => gameId === game.id);
  const closed = games
    .filter(({ status }) => status === 'closed')
    .map((game) => ({
      ...game,
      day: new Date(game.startedAt).toLocaleDateString('sv', { timeZone: game.timeZone }),
      players: playersOf(game, of(game, seats), of(game, entries)),
    }));
  const player = (game, id) => game.players.find((each) => each.id === id);
  const played = (id, { from = '0', to = '9', tableId, type, currency }) =>
    closed.filter(
      (game) =>
        player(game, id) &&
        game.day >= `${from}-01` &&
        game.day <= `${to}-31` &&
        [undefined, game.tableId ?? 'none'].includes(tableId) &&
        [undefined, game.type].includes(type) &&
        [undefined, game.currency].includes(currency),
    );
  const runningTotals = (among, id) =>
    among.map(({ day }, index) => ({
      day,
      total: total(among.slice(0, index + 1).map((game) => player(game, id).result)),
    }));
  const perCurrency = (among, describe) =>
    Object.fromEntries(
      [...Map.groupBy(among, ({ currency }) => currency)].map(([currency, some]) => [
        currency,
        describe(some, currency),
      ]),
    );
  const margins = (among, id, rivalId) =>
    among
      .filter((game) => player(game, rivalId))
      .map((game) => Math.sign(player(game, id).result - player(game, rivalId).result));
  const everyoneIn = (among) => [...new Set(among.flatMap((g) => g.players.map(({ id }) => id)))];
  const rivals = (among, id) =>
    Object.fromEntries(
      everyoneIn(among)
        .filter((rivalId) => rivalId !== id)
        .map((rivalId) => {
          const signs = margins(among, id, rivalId);
          const [ahead, behind] = [1, -1].map((sign) => signs.filter((s) => s === sign).length);
          return [rivalId, { games: signs.length, ahead, behind }];
        }),
    );
  const isMember = (game, id) =>
    members.some(({ tableId, userId }) => tableId === game.tableId && userId === id);
  const seatOf = (game, id) => of(game, seats).find(({ userId }) => userId === id);

  return {
    nameOf: (id) =>
      users.find((user) => user.id === id)?.displayName ??
      guests.find((guest) => guest.id === id).name,

    stats: (id, filter) =>
      perCurrency(played(id, filter), (among, currency) => {
        const mine = among.map((game) => player(game, id));
        const results = mine.map(({ result }) => result);
        const timed = among.filter((game) => game.endedAt - game.startedAt >= 600_000);
        const hours = total(timed.map((game) => game.endedAt - game.startedAt)) / 3_600_000;
        const unit = currency === 'JPY' ? 100 : 1;
        const rate = total(timed.map((game) => player(game, id).result)) / hours / unit;
        return {
          games: among.length,
          wins: results.filter((result) => result > 0).length,
          net: total(results),
          best: Math.max(...results),
          worst: Math.min(...results),
          hourlyRate: hours ? Math.sign(rate) * Math.round(Math.abs(rate)) * unit + 0 : null,
          tournaments: among.filter(({ type }) => type === 'tournament').length,
          cashes: mine.filter(({ prize }) => prize > 0).length,
          knockouts: total(mine.map(({ knockouts }) => knockouts)),
          points: runningTotals(among, id),
          rivals: rivals(among, id),
        };
      }),

    headToHead(id, rivalId, filter) {
      const shared = played(id, filter).filter((game) => player(game, rivalId));
      const signs = margins(shared, id, rivalId);
      let streak = 0;
      while (streak < signs.length && signs.at(-1 - streak) === signs.at(-1)) streak += 1;
      return {
        ...rivals(shared, id)[rivalId],
        streak: { finish: ['behind', 'level', 'ahead'][signs.at(-1) + 1], games: streak },
        totals: perCurrency(shared, (among) => [id, rivalId].map((p) => runningTotals(among, p))),
        gameIds: shared.map((game) => game.id).reverse(),
      };
    },

    tableRivals: (id, tableId) => rivals(played(id, { tableId }), id),

    /** Keyed by year, with `null` for all time. */
    standings(tableId) {
      const here = closed.filter((game) => game.tableId === tableId && game.players.length > 0);
      const years = [...new Set(here.map(({ day }) => day.slice(0, 4)))].sort().slice(-2);
      const table = (among) => {
        const resultsOf = (id) => among.flatMap((game) => player(game, id)?.result ?? []);
        const everyone = everyoneIn(among);
        return Object.fromEntries(
          everyone.map((id) => {
            const net = total(resultsOf(id));
            const place = 1 + everyone.filter((other) => total(resultsOf(other)) > net).length;
            const wins = resultsOf(id).filter((result) => result > 0).length;
            return [id, { place, games: resultsOf(id).length, wins, net }];
          }),
        );
      };
      return Object.fromEntries(
        (here.length > 0 ? [null, ...years] : []).map((year) => {
          const inYear = here.filter(({ day }) => day.startsWith(year ?? ''));
          return [year, perCurrency(inYear, table)];
        }),
      );
    },

    history: (id, tableId) =>
      closed
        .filter((game) => player(game, id) || game.hostId === id || isMember(game, id))
        .filter((game) => [undefined, game.tableId ?? 'none'].includes(tableId))
        .map((game) => ({
          id: game.id,
          playerCount: game.players.length,
          pot: total(game.players.map(({ paid }) => paid)),
          myResult: player(game, id)?.result ?? null,
        }))
        .reverse(),

    home: (id) => ({
      unfinished: games
        .filter(({ status }) => ['scheduled', 'live', 'settling'].includes(status))
        .filter((game) => seatOf(game, id) || isMember(game, id))
        .map((game) => game.id)
        .sort(),
      debts: closed
        .flatMap((game) => of(game, transfers).map((owed) => [owed, seatOf(game, id)?.id]))
        .filter(
          ([owed, seatId]) => !owed.paidAt && [owed.fromSeatId, owed.toSeatId].includes(seatId),
        )
        .map(([owed]) => owed.id)
        .sort(),
    }),
  };
}
