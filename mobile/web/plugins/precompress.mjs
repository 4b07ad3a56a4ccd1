import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const ENCODERS = {
  br: promisify(brotliCompress),
  gz: bytes => promisify(gzip)(bytes, { level: 9 }),
};

const compress = async path => {
  const bytes = await readFile(path);
  for (const [extension, encode] of Object.entries(ENCODERS)) {
    await writeFile(`${path}.${extension}`, await encode(bytes));
  }
};

/** Compresses scripts and styles once, far harder than a server could afford for each request. */
export const precompress = () => ({
  name: 'precompress',
  writeBundle: async ({ dir }, bundle) => {
    const files = Object.keys(bundle).filter(file => /\.(css|js)$/.test(file));
    await Promise.all(files.map(file => compress(join(dir, file))));
  },
});
