export const profile = client => ({
  get: () => client.get('/profile'),
  save: body => client.put('/profile', body),
});
