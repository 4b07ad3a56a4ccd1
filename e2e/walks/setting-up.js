import { signUpPlayer } from '../../server/test/support/players.js';
import { tapping } from '../support/steps.js';

export default {
  player: ({ server }) => signUpPlayer(server.url, { name: null }),
  stops: {
    'ProfileScreen, setting up': tapping('Save profile', 'Display name is required.'),
    CountryField: tapping(/^Country:/, 'Albania'),
    'VenueSheet, empty': tapping('Close', /^Home venue/, /^No venues yet/),
    'AddVenueScreen, with errors': tapping('Venue not listed', 'Save venue', 'City is required.'),
    'DeleteAccountScreen, before a profile': tapping('Back', 'Delete account', 'Erased for good'),
  },
};
