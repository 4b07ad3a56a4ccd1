export const feedback = client => ({ send: body => client.post('/feedback', body) });
