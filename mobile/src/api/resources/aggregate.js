export const aggregate = client => ({ get: period => client.get('/aggregate', { period }) });
