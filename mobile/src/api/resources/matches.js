export const matches = client => ({
  record: body => client.post('/matches', body),
  edit: (id, body) => client.patch(`/matches/${id}`, body),
  delete: id => client.delete(`/matches/${id}`),
  approve: (id, version) => client.post(`/matches/${id}/approve`, { version }),
  correct: (id, body) => client.post(`/matches/${id}/corrections`, body),
  decline: id => client.post(`/matches/${id}/decline`),
  undecline: id => client.delete(`/matches/${id}/decline`),
});
