import type { Cell } from '../grid/grid.ts';

/** Headings by what they hold, in lower case and without accents, spaces or punctuation. */
const HEADINGS = {
  name: `name names player players playername playernickname nickname person who member friend
    participant fullname firstname username spieler joueur joueurs nom jugador nombre jogador nome
    giocatore naam speler namn navn imie gracz имя игрок नाम खिलाडी 姓名 名字 玩家 名前 プレイヤー 이름`,
  surname: 'surname lastname familyname nachname apellido',
  date: `date dates gamedate dateplayed dateofgame sessiondate nightdate playdate played playedon when
    datum fecha data dato tarih дата तारीख दिनांक 日期 日付 날짜`,
  /** A date in some files, and a label in others. */
  game: `game gameno gamenumber gamename session sessionno sessionnumber sessionid night gamenight week
    weekno wk round event day timestamp spiel abend partie partida`,
  gameId: 'gameid',
  in: `in buyin buyins boughtin buyinamount amountin moneyin cashin paidin putin chipsin buy bought
    boughtinfor buyinvalue initialbuyin startingbuyin entry entryfee invested investment einsatz einkauf einzahlung cave mise
    entrada compra inleg закуп баиин 买入 買入 バイイン 바이인`,
  totalIn: `totalin totalbuyin totalbuyins buyintotal totalinvested totalspent totalpaid totalcost
    totalboughtin`,
  rebuy: `rebuy rebuys rebuyamount rebuyin rebuyins additionalbuyin additionalbuyins extrabuyin
    extrabuyins reload reloads addon addons topup topups reentry reentries nachkauf recave recompra`,
  out: `out cashout cashouts cashedout buyout cashoutamount cashoutvalue cashedoutfor amountout moneyout totalout totalcashout
    paidout payout takeout tookout chipsout finalstack endstack endingstack finalamount endamount
    auszahlung sortie salida saida uitbetaling вывод 兑现 キャッシュアウト 캐시아웃`,
  net: `net nets pl pnl pandl profit profitloss profitorloss netprofit netprofitloss netresult netpl
    netgain netgainloss netwin netwinloss netwinnings netamount gainloss winloss wonlost winlose updown
    amountwonlost netscore netearnings netchange netloss netwinlose netgains profitandloss profitto
    plusminus +- result results netto ergebnis gewinnverlust resultat resultado neto lucro risultato
    resultaat результат итог 盈亏 収支 손익`,
  stack: 'stack',
  escrow: 'nitescrow',
  /** A cash-out in some files, and a net in others. */
  takings: `winnings won win gain gains earnings amount balance score points chips final end ending
    money delta change finalbalance endingbalance leftwith finalchips endingchips
    chipcount endvalue endingvalue finalvalue endtotal endingtotal finaltotal finalcount finalcash
    endingcash endchips endbalance closingbalance remaining prizemoney amountwon cash prize return gewinn saldo bilanz ganancia winst`,
  /** What went in, if it stands beside takings and the books balance that way. */
  outlay: 'loss losses lost verlust start starting startingchips startingstack brought',
  total: `total totals sum subtotal grandtotal gesamt summe insgesamt somme totale totaal
    tot totalt totalen totales gesamtsumme gesamtergebnis totalgeneral totalgeral totalecomplessivo
    eindtotaal razem celkem yhteensa toplam jumlah σ итого всего сумма общийитог कुल 合计 总计 合計 総計
    總計 합계`,
  currency: 'currency ccy wahrung devise moneda',
  year: 'year jahr annee ano',
  payment: 'from to payer payee pays owes',
  /** Worked out from the results, so it can be negative as a net can. */
  check: `check checksum sumcheck diff difference discrepancy error variance average avg cumulative
    runningtotal`,
  side: `note notes comment comments remark remarks location venue place where hostedby pot potsize
    totalpot stakes blinds bigblind smallblind hands hours duration time month season type gametype
    table biggestwinner count noofplayers numberofplayers numplayers ofplayers attendance rank no nr
    id # sno srno slno paid paidon datepaid paiddate paymentdate settled settledon lastplayed roi
    playerid unnamed0 index ort notiz bemerkung`,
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

const LIKE_A_FORMULA = /^'?[=+@-]\w+\(/;
const A_COUNT = /^(#|no\.|no of|num(ber)?\b)\s*(of\s)?(buy|entr)|^buy.?ins?\s*\(?(#|count\)?)$/i;
const A_UNIT = /[([].*[)\]]|[\s_](in\s)?(usd|eur|gbp|inr|cad|aud|chf|rs|cents)$/i;
const NUMBERED: ReadonlySet<Role | undefined> = new Set(['in', 'rebuy', 'out', 'net']);

/** Also knows a heading with a unit or a number: "Net ($)", "Buy-in EUR", "Rebuy 2". */
export function roleOf(cell: Cell): Role | null {
  if (typeof cell === 'number' || cell.length > LONGEST_HEADING) return null;
  if (LIKE_A_FORMULA.test(cell)) return null;
  if (cell.includes('%') || A_COUNT.test(cell)) return 'side';
  const exact = ROLES.get(headingKey(cell));
  if (exact) return exact;
  const bare = headingKey(cell.replace(A_UNIT, ''));
  const numbered = ROLES.get(bare.replace(/^\d+(st|nd|rd|th)|\d+$/, ''));
  return ROLES.get(bare) ?? (numbered && NUMBERED.has(numbered) ? numbered : null);
}

/** "Game 3", "Week 12". */
export function isGameLabel(cell: Cell): boolean {
  const [, word] = /^(\D+)\d+$/.exec(headingKey(cell)) ?? [];
  return word !== undefined && (word === 'g' || ROLES.get(word) === 'game');
}

const SUMS =
  /^(average|avg|check|checksum|difference|discrepancy|balance|pot|net|overall|all|everyone)$/;
const OF_WHAT = /^(for|of|money|cash|all|running|season|night|year|yearly|monthly|daily|\d+)$/;

/** A totals row's label where a name could be. "Total Recall", "Max" and "=SUM(A1)" are players. */
export function isTotalLabel(cell: Cell): boolean {
  if (typeof cell === 'number' || cell.length > LONGEST_HEADING || !/\p{L}/u.test(cell))
    return false;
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

/** Perhaps a summary row's label where a date could be. "Max's place" passes too. */
export function isStatisticLabel(cell: Cell): boolean {
  return isTotalLabel(cell) || STATISTIC.test(String(cell));
}

/** Nothing but the words of a summary: "Games played", "Net for 2025". */
export function isSurelyStatistic(cell: Cell): boolean {
  const words = String(cell).match(/all.time|[\p{L}\p{N}]+/giu) ?? [];
  const isKnown = (word: string): boolean =>
    STATISTIC.test(word) ||
    roleOf(word) !== null ||
    OF_WHAT.test(headingKey(word)) ||
    word === 'per';
  return isTotalLabel(cell) || (isStatisticLabel(cell) && words.every(isKnown));
}

const WORKED_OUT =
  /check|zero|balance|off by|should be|differ|kontroll|biggest|highest|lowest|winnings|total|\bsum\b|average|^(best|worst|s[ou]mm?a|ok)\??$/i;

/** A name that is more likely a figure worked out from the others, unless the books need it. */
export function soundsWorkedOut(name: string): boolean {
  return WORKED_OUT.test(name);
}

/** Under the last player, more likely the label of a check on the books. */
export function soundsLikeCheck(name: string): boolean {
  return /.\scheck\b|should (be|equal)|must be|off by|(on|in) (the )?(table|play)|^summa$/i.test(
    name,
  );
}

/** "No. of buy-ins", "Buy-in count". */
export function isBuyInCount(heading: Cell): boolean {
  return A_COUNT.test(String(heading)) || headingKey(heading) === 'buyins';
}

/** Whether a row has "Out" or "Net" more than once: once for each night, or for each player. */
export function repeatsResults(cells: readonly Cell[]): boolean {
  const roles = cells.map(roleOf);
  return (['out', 'net'] as const).some((role) => roles.indexOf(role) !== roles.lastIndexOf(role));
}
