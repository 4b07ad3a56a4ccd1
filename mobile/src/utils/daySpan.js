import { formatDay } from './days';

/** "4 Jan 1986 – 9 May 2025", or the one day where they are the same. */
export const formatDaySpan = (first, last) =>
  first === last ? formatDay(first) : `${formatDay(first)} – ${formatDay(last)}`;
