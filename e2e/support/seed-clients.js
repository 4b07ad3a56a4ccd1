import { playerFor } from '../../server/test/support/players.js';
import { seedPlayers } from '../../server/test/support/seed.js';

/** Makes an account and its API client for each name, or each `{ name, country }`. */
export const seedClients = async (server, people) => {
  const given = people.map(person => (person.name ? person : { name: person }));
  return (await seedPlayers(server.db, given)).map(player => playerFor(server.url, player));
};
