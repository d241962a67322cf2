import { strToU8, zipSync } from 'fflate';
import { plainAmount } from '../cells/amounts.ts';
import { columnLetter } from '../grid/grid.ts';
import { isProblem, openFile, readLedger } from '../index.ts';

/** The ledger, or the problem that stopped it. */
export async function read(content, answers) {
  const file = await openFile(content);
  return isProblem(file) ? file : readLedger(file, answers);
}

/** Each game as `date: Name net, Name net`, or the problem's message. */
export async function summary(content, answers) {
  const ledger = await read(content, answers);
  if (isProblem(ledger)) return ledger.message;
  return ledger.games.map(({ date, players }) => {
    const nets = players.map(({ name, net }) => `${name} ${plainAmount(net).replace('.00', '')}`);
    return `${date ? `${date}: ` : ''}${nets.join(', ')}`;
  });
}

const escaped = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function cellXml(value, at) {
  if (value === '') return '';
  if (value instanceof Date) return `<c r="${at}" s="1"><v>${value / 86_400_000 + 25_569}</v></c>`;
  if (typeof value === 'number') return `<c r="${at}"><v>${value}</v></c>`;
  if (value.formula) return `<c r="${at}"><f>${value.formula}</f><v/></c>`;
  if (value.error) return `<c r="${at}" t="e"><v>${value.error}</v></c>`;
  return `<c r="${at}" t="inlineStr"><is><t>${escaped(value)}</t></is></c>`;
}

function rowsXml(rows) {
  return rows
    .map((cells, index) => {
      const xml = cells.map((value, column) => cellXml(value, columnLetter(column) + (index + 1)));
      return `<row r="${index + 1}">${xml.join('')}</row>`;
    })
    .join('');
}

/** An .xlsx file of `{ tab: rows }`. A sheet may also be given as the XML of its rows, or null for a chart. */
export function workbook(sheets, settings = '') {
  const tabs = Object.entries(sheets);
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = (xmlOf) => tabs.map(([name], index) => xmlOf(name, index + 1)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${type}">${settings}<sheets>${each((name, id) => `<sheet name="${name}" sheetId="${id}" r:id="r${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((name, id) => `<Relationship Id="r${id}" Type="${type}/${sheets[name] ? 'work' : 'chart'}sheet" Target="worksheets/${id}.xml"/>`)}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  for (const [index, [, rows]] of tabs.entries()) {
    if (!rows) continue;
    const xml = typeof rows === 'string' ? rows : rowsXml(rows);
    parts[`xl/worksheets/${index + 1}.xml`] =
      `<worksheet><sheetData>${xml}</sheetData></worksheet>`;
  }
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])),
    { level: 1 },
  );
}
