import { sql } from 'kysely';

import { isSqlite } from '../dialect.js';

const statements = text => [
  // Counts the changes to what a player's phones hold besides matches: the profile and the blocks.
  'alter table profiles add column revision integer not null default 0',

  // The result that an alert was raised for.
  `alter table alerts add column played_on ${text}`,
  'alter table alerts add column recorder_games integer',
  'alter table alerts add column opponent_games integer',

  // An earlier alert gets one only where its match cannot have changed since.
  `update alerts
   set played_on = m.played_on, recorder_games = m.recorder_games, opponent_games = m.opponent_games
   from matches as m
   where m.id = alerts.match_id and (alerts.kind = 'approved' or alerts.created_at >= m.updated_at)`,
];

export const up = async db => {
  const text = isSqlite(db) ? 'text' : 'text collate "C"';
  for (const statement of statements(text)) await sql.raw(statement).execute(db);
};
