import { fortyYears } from '../support/forty-years.js';
import { tapping } from '../support/steps.js';

export default {
  player: fortyYears,
  stops: {
    YearFilterSheet: tapping('Filter by year', /^1990, /),
    VenueFilterSheet: tapping(/^1990, /, 'Filter by venue', /^Northgate, /),
    'HomeScreen, filtered': tapping(/^Northgate, /, 'Showing 1 match'),
    'StatisticsScreen, a rivalry': tapping('Statistics', /^Tom Reed: /, 'Rivalry'),
  },
};
