const LANGUAGES = ['en', 'de', 'fr', 'es', 'pt', 'it', 'nl', 'sv', 'da', 'ru', 'tr', 'id', 'hi'];
const SHORTEST = 3;

/** A month from 1, a weekday, or undefined for any other word. */
type CalendarWord = number | 'weekday' | undefined;

const known = new Map<string, Map<string, CalendarWord>>();

function plain(word: string): string {
  return word
    .normalize('NFD')
    .replace(/[\u0300-\u036f.]/g, '')
    .toLowerCase();
}

function wordsOf(language: string): Map<string, CalendarWord> {
  let words = known.get(language);
  if (words) return words;
  known.set(language, (words = new Map()));
  const weekdays = new Intl.DateTimeFormat(language, { weekday: 'long', timeZone: 'UTC' });
  // With a day, since some languages then give the month another ending.
  const months = new Intl.DateTimeFormat(language, {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  for (let index = 0; index < 12; index += 1) {
    const moment = Date.UTC(2024, index, 1);
    const month = plain(months.format(moment)).replace(/\bde\b|[^\p{L}\p{M}]/gu, '');
    const weekday = plain(weekdays.format(Date.UTC(2024, 0, index + 1))).split('-')[0] ?? '';
    for (let length = 2; length <= weekday.length; length += 1) {
      if (!words.has(weekday.slice(0, length))) words.set(weekday.slice(0, length), 'weekday');
    }
    for (let length = SHORTEST; length <= month.length; length += 1) {
      const start = month.slice(0, length);
      // "jui" starts both juin and juillet.
      words.set(start, typeof words.get(start) === 'number' ? undefined : index + 1);
    }
  }
  return words;
}

/** Knows each name and its abbreviations. English is tried first, and is all that most files load. */
export function calendarWord(word: string): CalendarWord {
  const key = plain(word);
  for (const language of LANGUAGES) {
    const meaning = wordsOf(language).get(key);
    if (meaning !== undefined) return meaning;
  }
  return undefined;
}
