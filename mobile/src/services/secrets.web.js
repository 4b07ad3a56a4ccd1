const keyOf = name => `squash-match-record.${name}`;

export const readSecret = async name => localStorage.getItem(keyOf(name));

export const saveSecret = async (name, value) => localStorage.setItem(keyOf(name), value);

export const clearSecret = async name => localStorage.removeItem(keyOf(name));

// Another tab has ended this sign-in. Carrying on, this one would clear whoever signs in next.
window.addEventListener('storage', ({ key, oldValue }) => {
  if (key === keyOf('token') && oldValue) window.location.reload();
});
