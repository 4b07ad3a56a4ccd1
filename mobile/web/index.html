<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#000000" />
    <title>Squash Match Record</title>
    <link rel="icon" type="image/svg+xml" href="../assets/mark.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <noscript>Squash Match Record needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" class="announcer" aria-live="polite"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
