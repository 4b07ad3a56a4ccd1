export const venues = client => ({
  search: params => client.get('/venues', params, { expect: 'venues' }),
  get: id => client.get(`/venues/${encodeURIComponent(id)}`, undefined, { expect: 'venue' }),
  add: body => client.post('/venues', body, { expect: 'similar' }),
  correct: (id, body) => client.patch(`/venues/${id}`, body, { expect: 'venue' }),
});
