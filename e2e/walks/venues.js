import { regulars } from '../support/scenes.js';
import { inOrder, tapping, typing } from '../support/steps.js';

export default {
  player: async scene => {
    const { maya, tom } = await regulars(scene);
    await tom.addVenue({ name: 'Riverside Hotel', country: 'US' });
    return maya;
  },
  stops: {
    VenueActionsSheet: tapping('Venues', /^Riverside Squash Club/, 'Correct this venue'),
    'FeedbackScreen, a report': tapping('Report this venue', 'Send report'),
    CorrectVenueScreen: inOrder(
      tapping('Back', /^Riverside Squash Club/, 'Correct this venue', 'Save venue'),
      typing('Name', 'Hilltop'),
      tapping('Save venue', /^Other players use this venue/),
    ),
    'SimilarVenuesSheet, several': inOrder(
      tapping('Back', 'Leave', 'Add venue', 'Save venue'),
      typing('Name', 'The Riverside Club'),
      typing('City', 'Leeds'),
      tapping('Save venue', 'Save anyway'),
    ),
  },
};
