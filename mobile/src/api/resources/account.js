export const account = client => ({
  summary: () => client.get('/account'),
  export: format => client.get('/account/export', { format }, { responseType: 'text' }),
  delete: () => client.delete('/account'),
});
