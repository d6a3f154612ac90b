<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--color-page);
      }
      #root {
        display: flex;
        max-width: 640px;
        margin: 0 auto;
        box-shadow: 0 0 0 1px var(--color-line);
      }
      /* The bundled Inter covers Latin; the system draws other scripts. */
      html:root {
        --font-regular: Inter-Regular, system-ui, sans-serif;
        --font-medium: Inter-Medium, system-ui, sans-serif;
        --font-strong: Inter-SemiBold, system-ui, sans-serif;
      }
      :focus-visible {
        outline: 2px solid var(--color-quiet-ink);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Skilled People needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
