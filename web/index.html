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
      <div id="not-started">
        <p>
          Woodnote has not started yet. If it never does, this browser may be
          too old: try one from 2022 or later.
        </p>
        <p lang="de">
          Woodnote ist noch nicht gestartet. Bleibt es dabei, versuche es mit
          einem Browser von 2022 oder neuer.
        </p>
        <p lang="fr">
          Woodnote n’a pas encore démarré. Si rien ne change, essayez un
          navigateur de 2022 ou plus récent.
        </p>
        <p lang="es">
          Woodnote aún no se ha iniciado. Si sigue así, prueba con un navegador
          de 2022 o posterior.
        </p>
      </div>
    </div>
    <script type="module" src="/main.js"></script>
  </body>
</html>
