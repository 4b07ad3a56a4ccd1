export const auth = client => ({
  signUp: body => client.post('/auth/signup', body),
  signIn: body => client.post('/auth/signin', body),
  reset: body => client.post('/auth/reset', body),
  // The one request that has to outlive its sign-in.
  signOut: () => client.post('/auth/signout', {}, { signal: undefined }),
});
