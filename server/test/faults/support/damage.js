// Generators of ways to spoil a good request. Each yields `(parts, fields, ids) => parts`, where
// `fields` is the good request with every name that its route reads, and `ids` are ids that exist.

import fc from 'fast-check';

const nested = (open, close, depth) => `${open.repeat(depth)}1${close.repeat(depth)}`;
const pick = (items, index) => items[index % items.length];

const awkwardText = fc.oneof(
  fc.constantFrom(
    ...['', ' ', '\0', 'a\0b', '\ud800', 'ab\udfffcd', '\ufeff', '\u202e', '\u200b\u200b', '\r\n'],
    ...['%', '_', '\\', "'", '"', "'; --", '$1', '?', '=1+1', '__proto__', 'constructor', 'null'],
    ...['0', '-1', '1.5', '1e3', '1e999', '0x10', 'NaN', '2147483648', '9'.repeat(30)],
    ...['2023-02-30', '0000-00-00', '9999-12-31', '2024-13', '٢٠٢٤-٠٥-٠٤', '12345678'],
    ...['a@b', 'a\0@example.com', '\ud800@example.com', `${'a.'.repeat(3000)}@`, 'csv'],
    ...['..', '../package.json', 'assets/', 'a.js/', 'x'.repeat(300), `${'x'.repeat(300)}.js`],
    ...['ﷺ'.repeat(80), 'ﷺ'.repeat(200), '龘'.repeat(80), `e${'\u0301'.repeat(2000)}`],
  ),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom('a', ' ', '\0', '\ud800', '\udc00', '😀', '\n'), size: '+1' }),
  fc.uuid(),
);

const awkwardNumber = fc.constantFrom(
  ...['-1', '-0', '0', '4', '2.5', '1e21', '1e999', '-1e999', '5e-324', '90', '-180'],
  ...['2147483647', '2147483648', '-2147483648', '9007199254740991', '9007199254740993'],
);

const stringOf = awkwardText.map(text => JSON.stringify(text));

const awkwardJson = fc.oneof(
  { weight: 5, arbitrary: stringOf },
  { weight: 2, arbitrary: awkwardNumber },
  fc.json({ maxDepth: 2 }),
  stringOf.map(json => `[${json}]`),
  fc.constantFrom(
    ...['null', 'true', '[]', '{}', '[null]', '{"length":1e9}', '{"toString":1,"valueOf":1}'],
    ...['{"__proto__":{"id":1}}', '{"constructor":{"prototype":{}}}'],
    ...[nested('[', ']', 30_000), nested('{"a":', '}', 10_000), `[${'0,'.repeat(30_000)}0]`],
    ...[`"${'a'.repeat(60_000)}"`, `"${' '.repeat(60_000)}x"`],
  ),
);

// Mostly of the right shape, or none would get as far as the database.
const madeUpCursor = fc
  .oneof(
    fc.tuple(stringOf, stringOf, stringOf),
    fc.tuple(awkwardNumber, stringOf),
    fc.tuple(awkwardNumber, awkwardNumber, stringOf, stringOf),
    fc.array(awkwardJson, { maxLength: 2 }),
  )
  .map(values => Buffer.from(`[${values.join()}]`.slice(0, 6000)).toString('base64url'));

const inUrl = fc.oneof(
  { weight: 6, arbitrary: awkwardText.map(text => encodeURIComponent(text.toWellFormed())) },
  fc.constantFrom('%', '%zz', '%ff', '%ed%a0%80', '%c0%80', '%2e%2e%2f', '/', 'a'.repeat(20_000)),
);

const rawBody = fc.oneof(
  awkwardJson,
  fc.uint8Array(),
  fc.constantFrom('{', '{"a":', '\0', '\ufeff{}', '['.repeat(60_000)),
  fc.constantFrom(65_537, 1_000_000, 8_000_000).map(size => `"${'a'.repeat(size)}"`),
);

const header = fc.constantFrom(
  ...['', 'Bearer', 'Bearer a b', 'Basic YTpi', 'Bearer \xff'].map(v => ({ authorization: v })),
  ...['', 'text/plain', ';', 'a/b; charset=utf-16'].map(v => ({ 'content-type': v })),
  ...['gzip', 'made-up'].map(v => ({ 'content-encoding': v })),
  ...['*;q=x', 'identity;q=0', '__proto__'].map(v => ({ 'accept-encoding': v })),
  ...['bytes=9999999-', 'bytes=5-1', 'bytes=0-1,3-4'].map(v => ({ range: v })),
  { 'if-match': '"no"' },
  { 'if-modified-since': 'never' },
  { 'x-forwarded-for': 'nowhere' },
);

const setField = (parts, part, name, value) => ({
  ...parts,
  [part]: [...(parts[part] ?? []).filter(([other]) => other !== name), [name, value]],
});

const inField = (part, values) =>
  fc.tuple(fc.nat(), values).map(
    ([index, value]) =>
      (parts, fields) =>
        setField(parts, part, pick(Object.keys(fields[part]), index), value),
  );

const DAMAGE = {
  id: [
    inUrl.map(id => parts => ({ ...parts, id })),
    fc.nat().map(index => (parts, fields, ids) => ({ ...parts, id: pick(ids, index) })),
  ],
  query: [
    inField('query', inUrl),
    inField('query', awkwardNumber),
    madeUpCursor.map(cursor => parts => setField(parts, 'query', 'cursor', cursor)),
    fc.constant(parts => ({ ...parts, query: [...parts.query, ...parts.query] })),
    fc
      .tuple(awkwardNumber, fc.oneof(fc.constant(''), inUrl))
      .map(([seq, id]) => (parts, { epoch }) => {
        const since = [epoch, seq, id].filter(Boolean).join('.');
        return setField(parts, 'query', 'since', since);
      }),
  ],
  body: [
    { weight: 6, arbitrary: inField('body', awkwardJson) },
    fc.nat().map(index => parts => ({
      ...parts,
      body: parts.body.toSpliced(index % Math.max(parts.body.length, 1), 1),
    })),
    fc.tuple(fc.nat(), fc.nat()).map(([field, index]) => (parts, { body }, ids) => {
      const idFields = ['id', ...Object.keys(body).filter(name => name.endsWith('_id'))];
      return setField(parts, 'body', pick(idFields, field), `"${pick(ids, index)}"`);
    }),
  ],
};

const ANYWHERE = fc.oneof(
  rawBody.map(bytes => parts => ({ ...parts, rawBody: bytes })),
  header.map(extra => parts => ({ ...parts, headers: { ...parts.headers, ...extra } })),
  inUrl.map(value => parts => setField(parts, 'query', value, value)),
);

/** Lists of one or two kinds of damage that suit the parts which this good request has. */
export const damageTo = good => {
  const suited = Object.keys(DAMAGE).filter(part => good[part]);
  const aimed = suited.map(part => ({ weight: 5, arbitrary: fc.oneof(...DAMAGE[part]) }));
  return fc.array(fc.oneof(...aimed, ANYWHERE), { minLength: 1, maxLength: 2 });
};
