import { A_MATCH } from './matches';

export const corrections = client => ({
  accept: (id, body) => client.post(`/corrections/${id}/accept`, body, A_MATCH),
  reject: id => client.post(`/corrections/${id}/reject`, {}, A_MATCH),
  withdraw: id => client.delete(`/corrections/${id}`, A_MATCH),
});
