const KEY = 'persist:app';

/** Alerts gain a queue of reads, and are fetched again for the results that they now keep. */
export const addUnsentReads = async storage => {
  const slices = JSON.parse((await storage.getItem(KEY)) ?? '{}');
  if (!slices.inbox) return {};
  const inbox = { ...JSON.parse(slices.inbox), unsentReads: [], stale: true };
  return { [KEY]: JSON.stringify({ ...slices, inbox: JSON.stringify(inbox) }) };
};
