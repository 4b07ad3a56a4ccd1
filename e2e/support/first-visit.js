import { openPhone } from './phone.js';

export const LATER_PART = /\/laterPart-/;

const bytesOf = async requests => {
  const sizes = await Promise.all(requests.map(request => request.sizes()));
  return sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0);
};

/**
 * What a new browser downloads at `path`, in bytes: `first`, to show these `words` in their fonts with
 * the app's later part withheld, and `later`, for that part.
 */
export const firstVisit = async (browser, url, { path, words, encodings }) => {
  const requests = [];
  let asked;
  const withheld = new Promise(resolve => (asked = resolve));
  const phone = await openPhone(browser, url, {
    path,
    serviceWorkers: 'allow',
    extraHTTPHeaders: { 'accept-encoding': encodings },
    prepare: context => {
      context.on('request', request => LATER_PART.test(request.url()) || requests.push(request));
      return context.route(LATER_PART, asked);
    },
  });
  await phone.sees(words);
  await phone.page.evaluate(() => document.fonts.ready);
  const route = await withheld;
  const first = await bytesOf(requests);
  await route.continue();
  const later = await bytesOf([route.request()]);
  await phone.close();
  return { first, later };
};
