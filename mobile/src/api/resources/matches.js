export const A_MATCH = { expect: 'version' };
const MANY_ANSWERS = { expect: 'left_out' };

export const matches = client => ({
  record: body => client.post('/matches', body, A_MATCH),
  edit: (id, body) => client.patch(`/matches/${id}`, body, A_MATCH),
  delete: id => client.delete(`/matches/${id}`),
  approve: (id, body) => client.post(`/matches/${id}/approve`, body, A_MATCH),
  correct: (id, body) => client.post(`/matches/${id}/corrections`, body, A_MATCH),
  decline: id => client.post(`/matches/${id}/decline`, {}, A_MATCH),
  undecline: id => client.delete(`/matches/${id}/decline`, A_MATCH),
  keep: id => client.post(`/matches/${id}/keep`, {}, A_MATCH),
  markRematch: (id, body) => client.post(`/matches/${id}/rematch`, body, A_MATCH),
  approveMany: seen => client.post('/matches/approve', { matches: seen }, MANY_ANSWERS),
  settleTwins: pairs => client.post('/matches/settle', { pairs }, MANY_ANSWERS),
});
