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
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      @media (prefers-reduced-motion: no-preference) {
        .selection-grow {
          animation: selection-grow 140ms ease-out;
        }
      }
      @keyframes selection-grow {
        from {
          transform: scale(0.85);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
