<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#101412" />
    <title>Home Poker</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="preload" href="/fonts/inter-400.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/inter-600.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/inter-700.woff2" as="font" crossorigin />
    <style>
      @font-face {
        font-family: Inter;
        font-weight: 400;
        font-display: swap;
        src: url(/fonts/inter-400.woff2);
      }
      @font-face {
        font-family: Inter;
        font-weight: 600;
        font-display: swap;
        src: url(/fonts/inter-600.woff2);
      }
      @font-face {
        font-family: Inter;
        font-weight: 700;
        font-display: swap;
        src: url(/fonts/inter-700.woff2);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #101412;
        color: #ecefea;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--focus, #e6be6a);
        outline-offset: 2px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline-offset: -1px;
      }
      input[inputmode='none']:focus-visible,
      [role='dialog']:focus-visible,
      [tabindex='-1']:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Home Poker needs JavaScript.</noscript>
    <!-- The results image is made in a sheet, outside this. Making it would copy every screen. -->
    <div id="root" data-html2canvas-ignore></div>
  </body>
</html>
