<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1E3A8A" />
    <title>Turnout</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon.png" />
  </head>
  <body>
    <noscript>Turnout needs JavaScript.</noscript>
    <script type="module" src="/src/main.ts"></script>
  </body>
</html>
