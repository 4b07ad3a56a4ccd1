const UPLOAD = {
  expect: 'rows',
  headers: { 'Content-Type': 'application/octet-stream' },
  // Several names go as me=…&me=…
  paramsSerializer: { indexes: null },
  timeout: 60000,
};

export const imports = client => ({
  list: () => client.get('/imports', undefined, { expect: 'imports' }),
  send: (bytes, params) => client.post('/imports', bytes, { ...UPLOAD, params }),
  undo: id => client.delete(`/imports/${id}`),
});
