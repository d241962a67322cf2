import { isPlainlyDate, writtenDate } from './written-date.ts';

const LEAD_IN = /^(date|datum|game|night|poker|session|[\s:#–-])+/i;
const NOT_WHEN_PLAYED = /export|updat|generat|print|creat|download|saved|as of|since|until|next/i;
const WHOLE_DATE =
  /\b\d{1,4}([./-])\d\d?\1\d{2,4}\b|(?:\b\d\d?(?:st|nd|rd|th|\.)? \p{L}+\.?|\p{L}+\.? \d\d?(?:st|nd|rd|th)?),? \d{4}\b/gu;
const LONGEST = 120;

/** The date in a title such as "Date: 13/3" or "At Kim's, 13 March 2026", or else nothing. */
export function dateInTitle(title: string): string {
  const bare = title.replace(LEAD_IN, '');
  if (isPlainlyDate(bare) || /^20\d\d[01]\d[0-3]\d$/.test(bare)) return bare;
  if (title.length > LONGEST || NOT_WHEN_PLAYED.test(title)) return '';
  const [date = '', another] = (title.match(WHOLE_DATE) ?? []).filter((text) => writtenDate(text));
  return another ? '' : date;
}
