import { ok } from './players.js';
import { resultAt, seedMatches } from './seed.js';

/** Stores `count` matches of a player's, against each of the guests' `names` in turn. */
export const seedGuestMatches = async (db, player, names, count) => {
  const venue = await player.addVenue();
  return seedMatches(
    db,
    Array.from({ length: count }, (_, index) => ({
      recorder_id: player.id,
      guest_name: names[index % names.length],
      venue_id: venue.id,
      ...resultAt(index, count),
      status: 'pending',
    })),
  );
};

/** Returns the token of a new invitation. */
export const invite = async (player, guest_name) =>
  (await ok(player.post('/invitations', { guest_name }))).token;

export const handoversOf = player => ok(player.get('/guests/handovers'));

export const linkGuest = (player, guest_name, opponent, matches) =>
  player.post('/guests/link', {
    guest_name,
    opponent_id: opponent.id,
    match_ids: matches.map(({ id }) => id),
  });

export const unlinkGuest = (player, guest_name, opponent) =>
  player.post('/guests/unlink', { guest_name, opponent_id: opponent.id });

/** Each match's guest or opponent, by name and in order. */
export const opponentsOf = async player =>
  (await player.matches()).map(match => match.guest_name ?? match.opponent.display_name).sort();
