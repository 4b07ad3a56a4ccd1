import { strToU8, zipSync } from 'fflate';

import { isValidScore } from '../../../rules/score.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const SERIAL_OF_1970 = 25569;
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** Sends a file as a player: `{ status, body }`. `query` is an object or a list of pairs. */
export const upload = async (url, { token }, file, query = {}) => {
  const response = await fetch(`${url}/imports?${new URLSearchParams(query)}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body: Buffer.from(file),
  });
  return { status: response.status, body: await response.json() };
};

const cellXml = (value, at, texts) => {
  if (value === null) return '';
  if (value instanceof Date)
    return `<c r="${at}" s="1"><v>${value / DAY_MS + SERIAL_OF_1970}</v></c>`;
  if (typeof value === 'number') return `<c r="${at}"><v>${value}</v></c>`;
  if (typeof value === 'boolean') return `<c r="${at}" t="b"><v>${Number(value)}</v></c>`;
  if (!texts.has(value)) texts.set(value, texts.size);
  return `<c r="${at}" s="0" t="s"><v>${texts.get(value)}</v></c>`;
};

const textXml = text =>
  `<si><t>${text.replace(/[&<]/g, sign => `&#${sign.charCodeAt(0)};`)}</t></si>`;

const rowXml = texts => (cells, index) => {
  const at = column => String.fromCharCode(65 + column) + (index + 1);
  return `<row r="${index + 1}">${cells.map((cell, column) => cellXml(cell, at(column), texts)).join('')}</row>`;
};

/** An .xlsx file. Each sheet is a list of rows, or the XML of its rows. */
export const workbook = sheets => {
  const each = write => Object.entries(sheets).map(([name, rows], at) => write(at + 1, name, rows));
  const texts = new Map();
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><sheets>${each((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="s${id}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(id => `<Relationship Id="s${id}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${id}.xml"/>`).join('')}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      each((id, name, rows) => [
        `xl/worksheets/sheet${id}.xml`,
        `<worksheet><sheetData>${Array.isArray(rows) ? rows.map(rowXml(texts)).join('') : rows}</sheetData></worksheet>`,
      ]),
    ),
  };
  parts['xl/sharedStrings.xml'] = `<sst>${[...texts.keys()].map(textXml).join('')}</sst>`;
  const bytes = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(bytes)));
};

const SCORES = [0, 1, 2, 3]
  .flatMap(mine => [0, 1, 2, 3].map(theirs => [mine, theirs]))
  .filter(score => isValidScore(...score));

const RIVALS = Array.from({ length: 200 }, (_, index) => `Rival ${index} Müller`);

/** `[day, opponent, score, venue]` for `count` different matches, spread over 1980 to 2019. */
export const careerRows = (count, rivals = RIVALS) =>
  Array.from({ length: count }, (_, index) => [
    new Date(Date.UTC(1980, 0, 1 + Math.floor((index * 14_600) / count))).toJSON().slice(0, 10),
    rivals[index % rivals.length],
    SCORES[index % SCORES.length].join('-'),
    `Court House ${index % Math.ceil(count / 100)}`,
  ]);

export const careerCsv = (...args) =>
  ['Date,Opponent,Score,Venue', ...careerRows(...args).map(row => row.join())].join('\n');
