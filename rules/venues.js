/** The venue of an imported match whose file named none. No list, search or default shows it. */
export const NO_VENUE = {
  id: '00000000-0000-7000-8000-000000000000',
  name: 'Venue not recorded',
  city: '',
  country: '',
};

/** What a venue's author gives, and may correct. */
export const VENUE_DETAILS = ['name', 'city', 'country', 'lat', 'lng'];
