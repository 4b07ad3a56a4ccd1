const LARGEST_PAGE = 1000;
const TRAVEL_SECONDS = 10;

export const history = client => ({
  page: cursor => client.get('/matches', { limit: LARGEST_PAGE, cursor }, { expect: 'sync' }),
  changes: since => client.get('/matches', { since }, { expect: 'sync' }),
  /** As `changes`, but the server holds it for up to `query.wait` seconds, until there are any. */
  nextChanges: (query, signal) =>
    client.get('/matches', query, {
      expect: 'sync',
      quiet: true,
      signal,
      timeout: (query.wait + TRAVEL_SECONDS) * 1000,
    }),
});
