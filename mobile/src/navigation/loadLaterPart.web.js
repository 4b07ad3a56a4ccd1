import { useEffect, useState } from 'react';

import { leaveReplacedRelease } from '../services/releases.web';
import { backOff } from '../utils/backOff';

const RETRY_MS = { first: 1000, longest: 4000 };

let part;
let loading;

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

// A browser remembers that an import failed, so each further try needs an address of its own.
const importAgain = async failures => {
  await pause(backOff(failures, RETRY_MS));
  await leaveReplacedRelease();
  const address = document.querySelector('meta[name=later-script]').content;
  return import(/* @vite-ignore */ `${address}?try=${failures}`);
};

const importUntilLoaded = async () => {
  part = await import('./laterPart').catch(() => null);
  for (let failures = 1; !part; failures += 1) part = await importAgain(failures).catch(() => null);
  return part;
};

const load = () => (loading ??= importUntilLoaded());

/** The exports of laterPart.js, once they have come. */
export const useLaterPart = () => {
  const [held, setHeld] = useState(part);
  useEffect(() => {
    if (!held) load().then(setHeld);
  }, [held]);
  return held;
};

/**
 * Loads the later part as soon as the first screen has been painted and has its fonts. It is then in
 * memory, where neither a lost signal nor a new release can take it away.
 */
export const preloadLaterPart = async () => {
  await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
  await document.fonts.ready;
  await load();
};
