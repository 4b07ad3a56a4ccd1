// Phones live where it is about midday when the tests start, so no test meets midnight.

const now = new Date();
const hoursBehindUtc = now.getUTCHours() - 12;

export const MIDDAY_ZONE = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;

/** The day on those phones' calendars. */
export const TODAY = now.toISOString().slice(0, 10);
