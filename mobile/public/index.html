<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0e2538;
      }
      #root {
        display: flex;
        height: 100%;
      }
      [data-sonner-toast] [data-content] {
        flex: 1;
      }
      noscript {
        color: #fff;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Rental Search.</noscript>
    <main id="root"></main>
  </body>
</html>
