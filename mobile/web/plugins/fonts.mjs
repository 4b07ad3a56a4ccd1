import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';

import subsetFont from 'subset-font';

const MOBILE = join(import.meta.dirname, '../..');
const OUTPUT = join(MOBILE, '../dist/fonts');
const ICONS = dirname(
  createRequire(import.meta.url).resolve(
    '@react-native-vector-icons/material-design-icons/package.json',
  ),
);
const GLYPH_MAP = 'glyphmaps/MaterialDesignIcons.json';
const SPACE = 0x20;

// A browser fetches the second part of a font only for a name that needs it.
const PARTS = {
  latin: [
    [0x20, 0xff],
    [0x2000, 0x2212],
  ],
  extended: [
    [0x100, 0x1fff],
    [0x2213, 0x25ff],
  ],
};

// What a browser applies unasked. The app asks for no other letter forms.
const DEFAULT_FEATURES = ['ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk'];

const filesIn = async (folder, extension) =>
  (await readdir(join(MOBILE, folder), { recursive: true }))
    .filter(file => file.endsWith(extension))
    .map(file => join(MOBILE, folder, file));

const charactersIn = ([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index));

/** Writes the part of a font that covers `ranges`, and returns its CSS rule. */
const fontFace = async (path, part, ranges, display) => {
  const family = basename(path, '.ttf');
  const file = `${family}-${part}.woff2`;
  const text = ranges.flatMap(charactersIn).join('');
  const options = { targetFormat: 'woff2', noHinting: true, keepFeatures: DEFAULT_FEATURES };
  await writeFile(join(OUTPUT, file), await subsetFont(await readFile(path), text, options));
  const covered = ranges.map(range => `U+${range.map(code => code.toString(16)).join('-')}`);
  return `@font-face { font-family: ${family}; font-display: ${display}; src: url(./${file}); unicode-range: ${covered} }`;
};

/** Every icon whose name stands in quotes in the app's code. So never build a name from parts. */
const iconsInUse = async () => {
  const sources = await Promise.all(
    (await filesIn('src', '.js')).map(file => readFile(file, 'utf8')),
  );
  const quoted = new Set(sources.join('\n').match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  const icons = JSON.parse(await readFile(join(ICONS, GLYPH_MAP), 'utf8'));
  return Object.fromEntries(Object.entries(icons).filter(([name]) => quoted.has(name)));
};

/** Cuts the phones' fonts down to what a browser needs, as the module `virtual:fonts.css`. */
export const fonts = () => ({
  name: 'fonts',
  enforce: 'pre',

  buildStart: async () => {
    await mkdir(OUTPUT, { recursive: true });
    const icons = await iconsInUse();
    // A line takes its height from the first font that covers a space. Another's would lift icons.
    const glyphs = [SPACE, ...Object.values(icons)].map(code => [code, code]);
    const rules = [
      await fontFace(join(ICONS, 'fonts/MaterialDesignIcons.ttf'), 'used', glyphs, 'block'),
    ];
    for (const path of await filesIn('assets/fonts', '.ttf')) {
      for (const [part, ranges] of Object.entries(PARTS)) {
        rules.push(await fontFace(path, part, ranges, 'swap'));
      }
    }
    await writeFile(join(OUTPUT, 'fonts.css'), rules.join('\n'));
    await writeFile(join(OUTPUT, 'icons.json'), JSON.stringify(icons));
  },

  resolveId: {
    filter: { id: new RegExp(`^virtual:fonts.css$|${GLYPH_MAP}$`) },
    handler: id => join(OUTPUT, id.endsWith('.css') ? 'fonts.css' : 'icons.json'),
  },
});
