// A repeat of a sign-up or a reset would be refused, and of a sign-in would leave a token unused.
const ENTERING = { expect: 'token', once: true };

export const auth = client => ({
  signUp: body => client.post('/auth/signup', body, ENTERING),
  signIn: (body, options) => client.post('/auth/signin', body, { ...ENTERING, ...options }),
  requestReset: email => client.post('/auth/reset', { email }, { once: true }),
  reset: body => client.post('/auth/reset', body, ENTERING),
  signOut: token => client.post('/auth/signout', {}, { token }),
  mailStatus: () => client.get('/mail', undefined, { expect: 'status', quiet: true }),
});
