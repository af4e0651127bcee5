<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <base href="/" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Your music, from your own server." />
    <meta
      name="theme-color"
      content="#e9dfd1"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#1a1612"
      media="(prefers-color-scheme: dark)"
    />
    <title>Woodnote</title>
    <link rel="icon" type="image/svg+xml" href="../assets/icon.svg" />
  </head>
  <body>
    <noscript>Woodnote needs JavaScript to play music.</noscript>
    <div id="root">
      <p id="not-started">
        Woodnote has not started yet. If it never does, this browser may be too
        old: try one from 2022 or later.
      </p>
    </div>
    <script type="module" src="/main.js"></script>
  </body>
</html>
