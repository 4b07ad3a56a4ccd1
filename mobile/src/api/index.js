import { createClient } from './client';

const LARGEST_PAGE = 1000;
const ALERTS_PAGE = 200;

/** Every call that the app makes, by resource. */
export const createApi = options => {
  const client = createClient(options);
  return {
    setToken: client.setToken,
    auth: {
      signUp: body => client.post('/auth/signup', body),
      signIn: body => client.post('/auth/signin', body),
      reset: body => client.post('/auth/reset', body),
      // The one request that has to outlive its sign-in.
      signOut: () => client.post('/auth/signout', {}, { signal: undefined }),
    },
    account: {
      summary: () => client.get('/account'),
      export: format => client.get('/account/export', { format }, { responseType: 'text' }),
      delete: () => client.delete('/account'),
    },
    profile: {
      get: () => client.get('/profile'),
      save: body => client.put('/profile', body),
    },
    players: {
      search: q => client.get('/players', { q }),
      blocked: () => client.get('/blocks'),
      block: (id, body) => client.put(`/blocks/${id}`, body),
      unblock: id => client.delete(`/blocks/${id}`),
    },
    venues: {
      search: params => client.get('/venues', params),
      add: body => client.post('/venues', body),
    },
    matches: {
      page: cursor => client.get('/matches', { limit: LARGEST_PAGE, cursor }),
      changes: since => client.get('/matches', { since }),
      record: body => client.post('/matches', body),
      edit: (id, body) => client.patch(`/matches/${id}`, body),
      delete: id => client.delete(`/matches/${id}`),
      approve: (id, version) => client.post(`/matches/${id}/approve`, { version }),
      correct: (id, body) => client.post(`/matches/${id}/corrections`, body),
      decline: id => client.post(`/matches/${id}/decline`),
      undecline: id => client.delete(`/matches/${id}/decline`),
      link: body => client.post('/matches/link', body),
    },
    corrections: {
      accept: id => client.post(`/corrections/${id}/accept`),
      reject: id => client.post(`/corrections/${id}/reject`),
    },
    alerts: {
      page: cursor => client.get('/alerts', { limit: ALERTS_PAGE, cursor }),
      readMatch: matchId => client.post(`/matches/${matchId}/read`),
      readAll: () => client.post('/alerts/read'),
    },
    feedback: { send: body => client.post('/feedback', body) },
    aggregate: { get: period => client.get('/aggregate', { period }) },
  };
};
