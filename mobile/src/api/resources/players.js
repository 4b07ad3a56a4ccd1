export const players = client => ({
  search: q => client.get('/players', { q }, { expect: 'players' }),
  unavailable: () => client.get('/players/unavailable', undefined, { expect: 'ids' }),
  blocked: () => client.get('/blocks', undefined, { expect: 'players' }),
  block: (id, body) => client.put(`/blocks/${id}`, body),
  unblock: id => client.delete(`/blocks/${id}`),
});
