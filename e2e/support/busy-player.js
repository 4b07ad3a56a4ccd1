import { ok } from '../../server/test/support/players.js';
import { seedCareer, seedVenues } from '../../server/test/support/seed.js';
import { TODAY } from './calendar.js';

export const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondel';
export const LONG_VENUE = 'Abbeydale Park Rackets, Fitness and Real Tennis Club of the West Riding';

/** A player with a career, and a match in every state. */
export const busyPlayer = async ({ server: { db }, players }) => {
  const [maya, tom, long, leaver, stranger, ...namesakes] = await players(
    'Maya Lind',
    'Tom Berg',
    LONG_NAME,
    'Lee Vernon',
    'Stan Ger',
    { name: 'Omar Haddad', country: 'EG' },
    { name: 'Omar Haddad', country: 'AE' },
  );
  const venues = await seedVenues(db, [
    { name: 'Riverside Squash Club', city: 'Leeds', country: 'GB', lat: 53.8, lng: -1.5 },
    { name: LONG_VENUE, city: 'Sheffield', country: 'GB' },
  ]);
  await seedCareer(db, { player: maya, opponents: [tom, ...namesakes], venues, count: 30 });
  const at = index => ({ venue_id: venues[index].id, played_on: TODAY });
  for (let count = 0; count < 5; count += 1) {
    await namesakes[1].approve(await namesakes[0].record(namesakes[1], at(0)));
    await tom.record(maya, { ...at(0), played_on: `2020-01-1${count}` });
  }
  await leaver.record(maya, at(0));
  await ok(leaver.delete('/account'));
  await ok(maya.put(`/blocks/${stranger.id}`, {}));
  await maya.record('Omar', at(0));
  const note = 'We ran out of court time in the fourth game, so it stands at two each.';
  const proposal = { ...at(1), recorder_games: 2, opponent_games: 2, note };
  await tom.correct(await maya.record(tom, at(0)), proposal);
  await long.record(maya, at(1));
  return maya;
};
