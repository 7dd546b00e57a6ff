<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Sailing navigation, GRIB viewer and weather routing" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      /* Dark while it loads, so that a reload at night does not blind the watch. */
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #000;
      }
      #root {
        display: flex;
        flex: 1;
      }
      noscript {
        color: #fff;
      }
    </style>
  </head>
  <body>
    <noscript>Fairlead needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
