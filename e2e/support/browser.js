import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const UNUSED_FEATURES = [
  // The address bar's pop-ups would cost each phone a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's own, which has these.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

const onPath = () =>
  NAMES.flatMap(name => process.env.PATH.split(delimiter).map(dir => join(dir, name))).find(
    existsSync,
  );

export const launchBrowser = () => {
  const executablePath = process.env.CHROMIUM ?? onPath();
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM to its path.');
  return chromium.launch({ executablePath, args: [`--disable-features=${UNUSED_FEATURES}`] });
};
