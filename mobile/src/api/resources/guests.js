export const guests = client => ({
  handovers: () => client.get('/guests/handovers', undefined, { expect: 'links' }),
  rename: body => client.post('/guests/rename', body, { expect: 'matches' }),
  link: body => client.post('/guests/link', body, { expect: 'linked' }),
  unlink: body => client.post('/guests/unlink', body, { expect: 'unlinked' }),
  invite: name => client.post('/invitations', { guest_name: name }, { expect: 'token' }),
  revokeInvitation: name => client.post('/invitations/revoke', { guest_name: name }),
  previewInvitation: token => client.post('/invitations/preview', { token }, { expect: 'inviter' }),
  acceptInvitation: token => client.post('/invitations/accept', { token }, { expect: 'linked' }),
});
