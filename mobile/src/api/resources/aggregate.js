export const aggregate = client => ({
  get: period => client.get('/aggregate', { period }, { expect: 'rows' }),
  latest: () => client.get('/aggregate/latest', undefined, { expect: 'period' }),
});
