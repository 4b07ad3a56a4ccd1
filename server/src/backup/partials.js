// A backup is written under a temporary name. One that is cut short holds personal data which no
// deletion reaches, so a note in DATA_DIR lets the server, or the next backup, find and remove it.

import { rmSync } from 'node:fs';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import { SIGNALS } from '../utils/signals.js';
import { startsLikeBackup } from './file.js';

const NOTE = /^writing-(\d+)\.txt$/;
const PARTIAL = /\.(\d+)\.partial$/;

// A process id means nothing in another container or after a restart, so a file's age counts too.
const SURELY_LIVE_MS = 2000;
const SURELY_DEAD_MS = 60 * 60 * 1000;

const isRunning = pid => {
  try {
    return pid !== process.pid && process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
};

const ageOf = path =>
  stat(path).then(
    ({ mtimeMs }) => Date.now() - mtimeMs,
    () => Infinity,
  );

const filesIn = async (folder, pattern) =>
  (await readdir(folder).catch(() => []))
    .filter(name => pattern.test(name))
    .map(name => ({ path: join(folder, name), pid: Number(pattern.exec(name)[1]) }));

export const removeAbandonedBackups = async ({ dataDir }, graceMs = SURELY_LIVE_MS) => {
  for (const { path: note, pid } of await filesIn(dataDir, NOTE)) {
    const partial = await readFile(note, 'utf8').catch(() => '');
    const age = Math.min(await ageOf(note), await ageOf(partial));
    if (age < (isRunning(pid) ? SURELY_DEAD_MS : graceMs)) continue;
    if (PARTIAL.test(partial)) await rm(partial, { force: true });
    await rm(note, { force: true });
  }
};

/** Those of which there is no note. Another program's file may have such a name, and stays. */
const removePartialsIn = async folder => {
  for (const { path, pid } of await filesIn(folder, PARTIAL)) {
    const isAbandoned = !isRunning(pid) || (await ageOf(path)) > SURELY_DEAD_MS;
    const isOurs = path.endsWith(`.backup.${pid}.partial`) || (await startsLikeBackup(path));
    if (isAbandoned && isOurs) await rm(path, { force: true });
  }
};

/** Runs `write(partialPath)`, and sees to it that no such file outlasts it, however it ends. */
export const withPartialFile = async (settings, path, write) => {
  const partial = `${resolve(path)}.${process.pid}.partial`;
  const note = join(settings.dataDir, `writing-${process.pid}.txt`);
  const cleanUp = () => {
    for (const signal of SIGNALS) process.off(signal, interrupt);
    for (const file of [partial, note]) rmSync(file, { force: true });
  };
  const interrupt = signal => {
    cleanUp();
    process.kill(process.pid, signal);
  };
  for (const signal of SIGNALS) process.on(signal, interrupt);

  // None of this may stop a backup, least of all from a disk that is full.
  await Promise.allSettled([
    removeAbandonedBackups(settings, 0),
    removePartialsIn(dirname(partial)),
  ]);
  await writeFile(note, partial, { flush: true }).catch(() => {});
  return write(partial).finally(cleanUp);
};
