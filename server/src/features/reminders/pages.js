// What the link at the foot of a reminder shows. It needs neither the app nor a sign-in.

const STYLE = `
  body { margin: 0; background: #000; color: #fff; font: 1.125rem/1.5 system-ui, sans-serif }
  main { max-width: 26rem; margin: 15vh auto 0; padding: 1.5rem }
  h1 { font-size: 1.5rem; line-height: 1.2 }
  p { color: #a0aab5 }
  button { width: 100%; min-height: 3.5rem; border: 0; border-radius: 14px; cursor: pointer;
    background: #fc0; color: #000; font: inherit; font-weight: 700 }`;

const page = (title, body) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Squash Match Record</title>
<style>${STYLE}</style>
<main><h1>${title}</h1>${body}</main>
</html>`;

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
};

export const ASKING_PAGE = page(
  'Stop reminders?',
  `<p>Squash Match Record will no longer e-mail you when a result is waiting for your answer.</p>
<form method="post"><button name="List-Unsubscribe" value="One-Click">Stop reminders</button></form>`,
);

export const STOPPED_PAGE = page(
  'Reminders are off',
  '<p>Results still wait for you in Squash Match Record. Its Settings turn reminders back on.</p>',
);

export const DEAD_LINK_PAGE = page(
  'This link no longer works',
  '<p>If reminders still reach you, use the link in the newest one, or the app’s Settings.</p>',
);
