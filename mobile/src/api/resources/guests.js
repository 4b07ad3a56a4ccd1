export const guests = client => ({
  link: body => client.post('/matches/link', body),
});
