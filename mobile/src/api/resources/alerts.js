const NEWEST = 200;
const LARGEST_PAGE = 1000;

export const alerts = client => ({
  newest: () => client.get('/alerts', { limit: NEWEST }, { expect: 'alerts' }),
  older: cursor => client.get('/alerts', { limit: LARGEST_PAGE, cursor }, { expect: 'alerts' }),
  markRead: ({ match_id, until }) => client.post('/alerts/read', { match_id, until }),
});
