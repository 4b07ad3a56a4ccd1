export const players = client => ({
  search: q => client.get('/players', { q }),
  blocked: () => client.get('/blocks'),
  block: (id, body) => client.put(`/blocks/${id}`, body),
  unblock: id => client.delete(`/blocks/${id}`),
});
