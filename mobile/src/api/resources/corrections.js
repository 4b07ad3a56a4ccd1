export const corrections = client => ({
  accept: id => client.post(`/corrections/${id}/accept`),
  reject: id => client.post(`/corrections/${id}/reject`),
});
