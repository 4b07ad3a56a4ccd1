const KEY = 'squash-match-record.token';

export const readToken = async () => localStorage.getItem(KEY);

export const saveToken = async token => localStorage.setItem(KEY, token);

export const clearToken = async () => localStorage.removeItem(KEY);

// Another tab has ended this sign-in. Carrying on, this one would clear whoever signs in next.
window.addEventListener('storage', ({ key, oldValue }) => {
  if (key === KEY && oldValue) window.location.reload();
});
