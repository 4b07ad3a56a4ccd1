export const account = client => ({
  summary: () => client.get('/account', undefined, { expect: 'erased' }),
  requestCode: body => client.post('/account/email', body, { once: true }),
  confirmEmail: code =>
    client.post('/account/email/confirm', { code }, { expect: 'email', once: true }),
  changePassword: (body, options) =>
    client.post('/account/password', body, { once: true, ...options }),
  setReminders: reminders => client.put('/account/reminders', { reminders }),
  // A long career is a download of many megabytes.
  export: format =>
    client.get('/account/export', { format }, { responseType: 'text', timeout: 120_000 }),
  delete: () => client.delete('/account'),
});
