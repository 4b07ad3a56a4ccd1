import { ValidationError } from 'yup';

import { editVenue } from '../features/venues/editing.js';
import { OperatorError } from '../utils/operator-error.js';
import { describeVenue } from './venue-text.js';
import { withDatabase } from './with-database.js';

const POSITION = /^\s*(-?\d+(?:\.\d+)?)\s*[,\s]\s*(-?\d+(?:\.\d+)?)\s*$/;

const positionFrom = text => {
  if (text === undefined) return {};
  if (text === 'none') return { lat: null, lng: null };
  const [, lat, lng] = POSITION.exec(text) ?? [];
  if (!lat) throw new OperatorError('--position must be such as 53.8,-1.55, or "none".');
  return { lat: Number(lat), lng: Number(lng) };
};

const listProblems = error => {
  throw error instanceof ValidationError ? new OperatorError(error.errors.join(' ')) : error;
};

export const run = async (id, { position, ...details }) => {
  const changes = { ...details, ...positionFrom(position) };
  if (Object.keys(changes).length === 0) {
    throw new OperatorError('Give any of --name, --city, --country and --position.');
  }
  const venue = await withDatabase('The venue was not changed', ({ db }) =>
    editVenue(db, id.toLowerCase(), changes).catch(listProblems),
  );
  console.log(describeVenue(venue));
};
