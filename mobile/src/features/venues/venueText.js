import { countryName } from '../../utils/countries';

export const ONLY_ON_PHONE = 'With no connection, only venues that this phone has seen are listed.';

/** "Leeds, United Kingdom". A venue from an imported file may lack either part. */
export const venuePlace = ({ city, country }) =>
  [city, country && countryName(country)].filter(Boolean).join(', ');
