const ALERTS_PAGE = 200;

export const alerts = client => ({
  page: cursor => client.get('/alerts', { limit: ALERTS_PAGE, cursor }),
  readMatch: matchId => client.post(`/matches/${matchId}/read`),
  readAll: () => client.post('/alerts/read'),
});
