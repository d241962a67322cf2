import type { Cell } from '../grid/grid.ts';

/** Headings by what they hold, in lower case and without accents, spaces or punctuation. */
const HEADINGS = {
  name: `name names player players playername playernickname nickname person who member friend
    participant fullname firstname username spieler joueur joueurs nom jugador nombre jogador nome
    giocatore naam speler namn navn imie gracz имя игрок नाम खिलाडी 姓名 名字 玩家 名前 プレイヤー 이름`,
  date: `date dates gamedate dateplayed dateofgame sessiondate nightdate playdate played playedon when
    datum fecha data dato tarih дата तारीख दिनांक 日期 日付 날짜`,
  /** A date in some files, and a label in others. */
  game: `game gameno gamenumber gamename session sessionno sessionnumber sessionid night gamenight week
    weekno round event day timestamp spiel abend partie partida`,
  gameId: 'gameid',
  in: `in buyin buyins boughtin buyinamount amountin moneyin cashin paidin putin chipsin buy bought
    initialbuyin startingbuyin entry entryfee invested investment einsatz einkauf einzahlung cave mise
    entrada compra inleg закуп баиин 买入 買入 バイイン 바이인`,
  totalIn: `totalin totalbuyin totalbuyins buyintotal totalinvested totalspent totalpaid totalcost
    totalboughtin`,
  rebuy:
    'rebuy rebuys rebuyamount addon addons topup topups reentry reentries nachkauf recave recompra',
  out: `out cashout cashouts cashedout buyout cashoutamount amountout moneyout totalout totalcashout
    paidout payout takeout tookout chipsout finalstack endstack endingstack finalamount endamount
    auszahlung sortie salida saida uitbetaling вывод 兑现 キャッシュアウト 캐시아웃`,
  net: `net nets pl pnl pandl profit profitloss profitorloss netprofit netprofitloss netresult netpl
    netgain netgainloss netwin netwinloss netwinnings netamount gainloss winloss wonlost winlose updown
    plusminus +- result results netto ergebnis gewinnverlust resultat resultado neto lucro risultato
    resultaat результат итог 盈亏 収支 손익`,
  stack: 'stack',
  /** A cash-out in some files, and a net in others. */
  takings: `winnings won win gain gains earnings amount balance score points chips final end ending
    finalchips endingchips chipcount cash prize return gewinn saldo bilanz ganancia winst`,
  /** What went in, if it stands beside takings and the books balance that way. */
  outlay: 'loss losses lost verlust start starting startingchips startingstack',
  total: `total totals sum subtotal grandtotal gesamt summe insgesamt somme totale totaal
    итого всего कुल 合计 总计 合計 합계`,
  currency: 'currency ccy wahrung devise moneda',
  side: `note notes comment comments remark remarks location venue place where hostedby check checksum
    sumcheck diff difference discrepancy error variance pot potsize totalpot stakes blinds hours
    duration time year month season type gametype table biggestwinner average avg count
    noofplayers numberofplayers numplayers ofplayers attendance rank no nr id # paid settled roi
    cumulative runningtotal playerid ort notiz bemerkung`,
} as const;

export type Role = keyof typeof HEADINGS;

const LONGEST_HEADING = 80;

export function headingKey(cell: Cell): string {
  return String(cell)
    .slice(0, LONGEST_HEADING)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\+\s*\/?\s*[-−]/, 'plusminus')
    .replace(/^#$/, 'no')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const ROLES = new Map(
  Object.entries(HEADINGS).flatMap(([role, words]) =>
    words.split(/\s+/).map((word) => [headingKey(word), role as Role] as const),
  ),
);

/** Also knows a heading with a unit or a number: "Net ($)", "Buy-in EUR", "Rebuy 2". */
export function roleOf(cell: Cell): Role | null {
  if (typeof cell === 'number' || cell.length > LONGEST_HEADING) return null;
  if (cell.includes('%')) return 'side';
  const exact = ROLES.get(headingKey(cell));
  if (exact) return exact;
  const bare = headingKey(
    cell.replace(/[([].*[)\]]|\s(in\s)?(usd|eur|gbp|inr|cad|aud|chf|rs)$/i, ''),
  );
  const numbered = ROLES.get(bare.replace(/^\d+(st|nd|rd|th)|\d+$/, ''));
  return ROLES.get(bare) ?? (numbered === 'in' || numbered === 'rebuy' ? numbered : null);
}

/** "Game 3", "Week 12". */
export function isGameLabel(cell: Cell): boolean {
  const [, word] = /^(\D+)\d+$/.exec(headingKey(cell)) ?? [];
  return word !== undefined && ROLES.get(word) === 'game';
}

const SUMS = /^(average|avg|check|checksum|difference|discrepancy|balance|pot|net|overall)$/;
const OF_WHAT = /^(for|of|money|cash|all|running|season|night|year|yearly|monthly|daily|\d+)$/;

/** A totals row's label where a name could be. "Total Recall" and "Max" are players. */
export function isTotalLabel(cell: Cell): boolean {
  if (typeof cell === 'number' || cell.length > LONGEST_HEADING) return false;
  if (roleOf(cell) === 'total' || SUMS.test(headingKey(cell))) return true;
  const words = cell.split(/[\s/.:-]+/).filter((word) => headingKey(word) !== '');
  const others = words.filter((word) => roleOf(word) !== 'total');
  return (
    others.length < words.length &&
    (roleOf(others.join('')) !== null ||
      others.every((word) => roleOf(word) !== null || OF_WHAT.test(headingKey(word))))
  );
}

const STATISTIC =
  /\b(totals?|sum|average|avg|mean|median|best|worst|biggest|highest|lowest|max|min|maximum|minimum|games|nights|sessions|played|rank|count|ytd|overall|lifetime|all.time|cumulative|net|balance|profit|wins?|loss|losses|std|stdev|attendance|standings?)\b/i;

/** A summary row's label where a date could be. */
export function isStatisticLabel(cell: Cell): boolean {
  return isTotalLabel(cell) || STATISTIC.test(String(cell));
}
