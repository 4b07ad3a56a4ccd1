import { existsSync } from 'node:fs';

import { readSettings } from '../settings.js';
import { closeOnSignal } from '../utils/signals.js';
import { tuneHeap } from './tune-heap.js';

export const run = async () => {
  tuneHeap();
  const { startServer } = await import('../server.js');
  const settings = readSettings(process.env);
  const { url, close } = await startServer(settings);
  closeOnSignal(close);

  const { appDir, dataDir, databaseUrl, mailDir, smtp } = settings;
  const lines = [
    `Squash Match Record is running at ${url}/app/`,
    `Data: ${databaseUrl ? `PostgreSQL, and ${dataDir}` : dataDir}`,
    smtp
      ? `Mail: sent through ${new URL(smtp.url).host}`
      : `Mail: SMTP_URL is not set, so each mail is saved as a file in ${mailDir}`,
  ];
  if (!existsSync(appDir)) lines.push('The browser app is not built, so only the API answers.');
  console.log(lines.join('\n'));
};
