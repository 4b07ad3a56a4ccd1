import { inOrder, tapping } from '../support/steps.js';

export default {
  player: async ({ players }) => (await players('Maya Lind'))[0],
  stops: {
    'HomeScreen, empty': tapping('Record your first match'),
    'InboxScreen, empty': tapping('Inbox', 'No alerts yet'),
    'RecordMatchScreen, with errors': tapping('Back', 'Record match', 'Save', /^Enter a score/),
    'VenuesScreen, empty': tapping('Back', 'Venues', 'No venues yet'),
    'StatisticsScreen, empty': tapping('Statistics', 'Record a match'),
    'CommunityScreen, empty': tapping('Community', 'Nothing to show for this period'),
    'BlockedScreen, empty': tapping('Settings', /^Blocked players/, 'Nobody is blocked'),
    'MatchDetailScreen, gone': inOrder(phone => phone.open('match/gone'), tapping('Back to Home')),
  },
};
