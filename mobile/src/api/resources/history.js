const LARGEST_PAGE = 1000;

export const history = client => ({
  page: cursor => client.get('/matches', { limit: LARGEST_PAGE, cursor }),
  changes: since => client.get('/matches', { since }),
});
