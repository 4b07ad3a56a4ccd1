/** Feedback about a player or a venue is a report. */
export const feedbackNoun = ({ player_id, venue_id }) =>
  player_id || venue_id ? 'report' : 'feedback';

export const thanksFor = feedback => `Thank you. Your ${feedbackNoun(feedback)} was sent.`;
