import { seedMatches, seedVenues } from '../../server/test/support/seed.js';

export const FIRST_YEAR = 1986;
export const LAST_YEAR = 2025;

/** A player who each year beat Tom and then Max at Riverside, and lost to Tom at Northgate. */
export const fortyYears = async ({ server: { db }, players }) => {
  const [ray, tom, max] = await players('Ray Holt', 'Tom Reed', 'Max Featherstonehaugh');
  const [riverside, northgate] = await seedVenues(
    db,
    ['Riverside', 'Northgate'].map(name => ({ name, city: 'Leeds', country: 'GB' })),
  );
  const season = [
    ['02-01', tom, riverside, 3, 1],
    ['06-01', max, riverside, 3, 2],
    ['10-01', tom, northgate, 0, 3],
  ];
  const years = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, n) => FIRST_YEAR + n);
  await seedMatches(
    db,
    years.flatMap(year =>
      season.map(([day, opponent, venue, recorder_games, opponent_games]) => ({
        recorder_id: ray.id,
        opponent_id: opponent.id,
        venue_id: venue.id,
        played_on: `${year}-${day}`,
        recorder_games,
        opponent_games,
        status: 'approved',
      })),
    ),
  );
  return ray;
};
