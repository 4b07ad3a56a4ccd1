import { thunk } from '../../utils/thunk';

export const sendFeedback = thunk('feedback/send', (values, { api }) => api.feedback.send(values));
