// A backup file is gzipped JSON, one value to a line, and the same for both databases:
//   { format, migration, made_at }   the header; `migration` names the schema of the rows
//   { table, columns, rows }         a page of rows, each an array; as many pages as it takes
//   "end"

import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';

import { syncToDisk } from '../utils/disk.js';
import { OperatorError, reasonOf } from '../utils/operator-error.js';

const FORMAT = 'squash-match-record backup 1';
const END = 'end';

const lineOf = value => `${JSON.stringify(value)}\n`;

async function* linesOf(header, pages) {
  yield lineOf({ format: FORMAT, ...header });
  for await (const page of pages) yield lineOf(page);
  yield lineOf(END);
}

/** Only its owner can read the file. */
export const writeBackupFile = async (path, header, pages) => {
  const file = createWriteStream(path, { flags: 'wx', mode: 0o600 });
  await pipeline(linesOf(header, pages), createGzip(), file);
  await syncToDisk(path);
};

async function* valuesIn(path, options) {
  const text = createGunzip(options).setEncoding('utf8');
  // Its errors surface in the loop below.
  pipeline(createReadStream(path), text).catch(() => {});
  let rest = '';
  for await (const chunk of text) {
    const lines = (rest + chunk).split('\n');
    rest = lines.pop();
    for (const line of lines) yield JSON.parse(line);
  }
}

/** True for a backup, whole or not. */
export const startsLikeBackup = async path => {
  const values = valuesIn(path, { finishFlush: constants.Z_SYNC_FLUSH });
  const first = await values.next().catch(() => null);
  await values.return();
  return first?.value?.format === FORMAT;
};

/** Yields the header, then each page. Only the last step shows that the file was whole. */
export async function* readBackupFile(path) {
  const damaged = new OperatorError(`${path} is not a backup, or it is damaged.`);
  let last;
  try {
    for await (const value of valuesIn(path)) {
      if (last === undefined && value?.format !== FORMAT) throw damaged;
      if (value !== END) yield value;
      last = value;
    }
  } catch (error) {
    // A parser's message would quote the players' data.
    throw error.syscall ? new OperatorError(`Cannot read ${path}: ${reasonOf(error)}`) : damaged;
  }
  if (last !== END) throw damaged;
}
