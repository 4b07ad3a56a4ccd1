/** The region in the device's language setting, such as 'GB', if it has one. */
export const deviceRegion = () =>
  /[-_]([A-Z]{2})\b/.exec(new Intl.DateTimeFormat().resolvedOptions().locale)?.[1];
