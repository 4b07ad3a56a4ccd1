import { itemsRemoved } from '../../data/outbox/outboxSlice';
import { enqueue } from '../../data/sending/queue';
import { sendOutbox } from '../../data/sending/sendingThunks';
import { thunk } from '../../utils/thunk';

/** Feedback with an unknown outcome is queued, so that it is seen through once its form is left. */
export const sendFeedback = thunk('feedback/send', async (body, tools) => {
  const { api, dispatch } = tools;
  try {
    await api.feedback.send(body);
    dispatch(itemsRemoved([body.id]));
  } catch (error) {
    if (error.unknown) {
      await enqueue(tools, [{ id: body.id, kind: 'feedback', body }]);
      dispatch(sendOutbox());
    }
    throw error;
  }
});

/** How to reach whoever runs the server, or null if they have not said. */
export const loadContact = thunk(
  'feedback/contact',
  async (_, { api }) => (await api.feedback.contact()).contact,
);
