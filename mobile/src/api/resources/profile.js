const PROFILE = { expect: 'display_name' };

export const profile = client => ({
  get: () => client.get('/profile', undefined, PROFILE),
  setUp: body => client.put('/profile', body, PROFILE),
  change: changes => client.patch('/profile', changes, PROFILE),
});
