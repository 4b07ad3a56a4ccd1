// Small files that are huge once opened.

import { constants, deflateRawSync } from 'node:zlib';

import { workbook } from './files.js';

const MB = 1024 * 1024;

/** A zip of one part that unpacks to 3 GB, whatever size it claims. */
const zipOfGigabytes = claimedSize => {
  const block = deflateRawSync(Buffer.alloc(MB, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  const packed = Buffer.concat([...Array(3072).fill(block), deflateRawSync('')]);
  const name = Buffer.from('xl/worksheets/sheet1.xml');
  const header = Buffer.alloc(30);
  header.write('PK\x03\x04');
  header.writeUInt16LE(8, 8);
  header.writeUInt32LE(packed.length, 18);
  header.writeUInt32LE(claimedSize, 22);
  header.writeUInt16LE(name.length, 26);
  return Buffer.concat([header, name, packed, Buffer.from('PK\x05\x06'), Buffer.alloc(18)]);
};

export const bombs = () => ({
  'gigabytes, declared': zipOfGigabytes(3072 * MB),
  'gigabytes, declared as a kilobyte': zipOfGigabytes(1024),
  'one cell in the far corner': workbook({
    Results: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
  }),
});
