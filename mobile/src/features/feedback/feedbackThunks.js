import { thunk } from '../../utils/thunk';

export const sendFeedback = thunk('feedback/send', (values, { api }) => api.feedback.send(values));

/** How to reach whoever runs the server, or null if they have not said. */
export const loadContact = thunk(
  'feedback/contact',
  async (_, { api }) => (await api.feedback.contact()).contact,
);
