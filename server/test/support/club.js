import { upload } from '../imports/files.js';
import { clientFor, ok, signUpPlayer } from './players.js';

/**
 * Plays through the routes until the database holds every kind of thing, with awkward text and
 * numbers among them. Returns the players who are left: `{ ann, bob, cy }`.
 */
export const foundClub = async url => {
  const join = (name, email, profile) => signUpPlayer(url, { name, email, ...profile });
  const ann = await join('Ann Kalvø', 'ann@example.com', { country: 'NO', visibility: 'public' });
  const bob = await join("Bob O'Rourke", 'bob@example.com', { region: 'Yorkshire' });
  const cy = await join('نور 🎾', 'cy@example.com', { country: 'EG' });
  const gone = await join('Gone', 'gone@example.com');

  const home = await ann.addVenue({ name: 'Sentrum', lat: 59.913868712345, lng: -0.1 - 0.2 });
  await ann.updateProfile({ home_venue_id: home.id });

  for (let games = 0; games < 5; games += 1) {
    await bob.approve(await ann.record(bob, { venue_id: home.id, opponent_games: games % 3 }));
  }
  const note = 'You won "two",\nnot\u2028three \\ 😅';
  await ann.accept(await bob.correct(await ann.record(bob), { recorder_games: 2, note }));
  await bob.reject(await ann.correct(await bob.record(ann)));
  const invited = await ann.record('Nour');
  const invitation = await ok(ann.post('/invitations', { guest_name: 'Nour' }));
  await ok(cy.post('/invitations/accept', invitation));
  await cy.correct(await ann.edit(await ann.match(invited), { played_on: '2024-05-05' }));
  await ann.decline(await cy.record(ann));
  await ok(upload(url, bob, 'Date,Opponent,Score,Venue\n1979-02-28,Uncle Ray,3-1,The Barn'));
  await ok(bob.post('/invitations', { guest_name: 'Uncle Ray' }));
  await ok(ann.delete(`/matches/${(await ann.record(bob)).id}`));
  await ann.approve(await gone.record(ann));
  await ok(gone.delete('/account'));

  await ok(bob.put(`/blocks/${cy.id}`));
  await ok(cy.post('/feedback', { category: 'idea', message: 'Doubles, please.' }));
  await ok(cy.put('/account/reminders', { reminders: false }));
  await cy.updateProfile({ visibility: 'private' });
  await ok(clientFor(url).post('/auth/reset', { email: bob.email }));
  return { ann, bob, cy };
};
