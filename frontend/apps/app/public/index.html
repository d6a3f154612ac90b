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
      html .font-medium {
        font-weight: 500;
      }
      html .font-strong {
        font-weight: 600;
      }
      html * {
        font-synthesis-weight: none;
      }
      /* Two tones, so that the ring shows on a filled control too. */
      :focus-visible {
        outline: 2px solid var(--color-ink);
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px var(--color-page);
      }
      a:focus-visible {
        outline-color: currentColor;
        outline-offset: 1px;
        box-shadow: none;
      }
      [aria-invalid="true"]:focus-visible {
        outline-color: var(--color-danger);
      }
      [role="heading"]:focus-visible {
        outline: none;
        box-shadow: none;
      }
      /* Not Tailwind classes, since those are compiled for phones too. */
      .date-field {
        position: relative;
        min-height: 48px;
        container-type: inline-size;
      }
      .date-field input {
        position: absolute;
        top: 0;
        left: -14px;
        width: calc(100% + 20px);
        height: 100%;
        padding: 0 6px 0 14px;
        border-radius: 6px;
        background: var(--color-page);
        color: var(--color-ink);
        color-scheme: light dark;
        font: min(0.9375rem, 7.5cqw) var(--font-regular);
        cursor: pointer;
      }
      .date-field div + input:not(:focus-within) {
        opacity: 0;
      }
    </style>
  </head>
  <body>
    <noscript>Skilled People needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
