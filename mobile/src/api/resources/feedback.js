export const feedback = client => ({
  send: body => client.post('/feedback', body, { expect: 'category' }),
  contact: () => client.get('/contact', undefined, { expect: 'contact' }),
});
