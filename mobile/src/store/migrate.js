import { MIGRATIONS } from './migrations';

const FORMAT_KEY = 'format';
const FIRST_FORMAT = 1;

/**
 * Brings what the phone has stored up to date, before anything reads it. Each step is written in
 * one transaction with its number, so one that is cut short simply runs again.
 */
export const migrate = async (storage, migrations = MIGRATIONS) => {
  let format = Number((await storage.getItem(FORMAT_KEY)) ?? FIRST_FORMAT);
  // Writing over a later release's data, as a tab left open could, might lose some of it.
  if (format > FIRST_FORMAT + migrations.length) {
    throw new Error('The stored data is from a newer release of the app.');
  }
  for (const step of migrations.slice(format - FIRST_FORMAT)) {
    format += 1;
    await storage.setMany({ ...(await step(storage)), [FORMAT_KEY]: String(format) });
  }
};
