export const venues = client => ({
  search: params => client.get('/venues', params),
  add: body => client.post('/venues', body),
});
