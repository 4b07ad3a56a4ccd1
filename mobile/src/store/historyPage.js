// A stored page names each player and venue once and each match as a row, which makes a career a
// quarter of the size to read and parse at launch.

const COLUMNS = [
  'id',
  'played_on',
  'recorder_games',
  'opponent_games',
  'status',
  'declined',
  'version',
  'guest_name',
  'corrections',
  'created_at',
  'updated_at',
];

const SHARED_FIELDS = ['recorder', 'opponent', 'venue'];

const PLACED_FIELDS = new Set([...COLUMNS, ...SHARED_FIELDS.flatMap(name => [name, `${name}_id`])]);

const NONE = Object.freeze([]);

/**
 * Any other field follows the columns by name, and only where it differs from its default here. So
 * a page from before a field opens with that default, and a field unknown to this release is kept.
 */
const DEFAULTS = { edits: NONE, distinct_from: NONE, kept: false };

const isDefault = (field, value) =>
  DEFAULTS[field] === NONE ? value.length === 0 : DEFAULTS[field] === value;

const otherFieldsOf = match => {
  const others = Object.entries(match).filter(
    ([field, value]) => !PLACED_FIELDS.has(field) && !isDefault(field, value),
  );
  return others.length > 0 ? [Object.fromEntries(others)] : [];
};

export const packPage = matches => {
  const shared = new Map();
  const indexOf = value => {
    const text = JSON.stringify(value);
    if (!shared.has(text)) shared.set(text, shared.size);
    return shared.get(text);
  };
  const rows = matches.map(match => [
    ...SHARED_FIELDS.map(field => indexOf(match[field])),
    ...COLUMNS.map(column => match[column]),
    ...otherFieldsOf(match),
  ]);
  return `[[${[...shared.keys()]}],${JSON.stringify(rows)}]`;
};

export const unpackPage = text => {
  const [shared, rows] = JSON.parse(text);
  return rows.map(row => {
    const recorder = shared[row[0]];
    const opponent = shared[row[1]];
    const venue = shared[row[2]];
    // Spelt out, because one literal is several times quicker than a loop over COLUMNS.
    return {
      id: row[3],
      played_on: row[4],
      recorder_games: row[5],
      opponent_games: row[6],
      status: row[7],
      declined: row[8],
      version: row[9],
      guest_name: row[10],
      corrections: row[11],
      created_at: row[12],
      updated_at: row[13],
      recorder,
      recorder_id: recorder.id,
      opponent,
      opponent_id: opponent?.id ?? null,
      venue,
      venue_id: venue.id,
      ...DEFAULTS,
      ...row[14],
    };
  });
};
