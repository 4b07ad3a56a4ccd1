/** Tells the page where the app's later part is, for navigation/loadLaterPart.web.js to try again. */
export const laterScript = () => ({
  name: 'later-script',
  transformIndexHtml: (html, { bundle }) => {
    const { fileName } = Object.values(bundle).find(({ name }) => name === 'laterPart');
    const attrs = { name: 'later-script', content: `/app/${fileName}` };
    return [{ tag: 'meta', attrs, injectTo: 'head' }];
  },
});
