export const describeVenue = ({ id, name, city, country, lat, lng }) =>
  `${id}  ${name}, ${city}, ${country}${lat === null ? '' : ` (${lat}, ${lng})`}`;
