<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="data:," />
    <title>Tidebox</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        /* A touch browser zooms out to fit a screen that slides in, which doubles `innerHeight`. React Navigation
           copies that into this height through `--vh`. The viewport's `minimum-scale` prevents the zoom. */
        height: 100% !important;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* As on a phone, a detached screen keeps its layout. A FlashList that measures zero mounts all of its rows. */
      #root [style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
        pointer-events: none;
      }
      /* As on a phone, a multiline input grows with its text, and no input has a focus ring. */
      textarea {
        field-sizing: content;
      }
      input,
      textarea {
        outline: none;
      }
      /* As on a phone, a checkbox takes its corner radius from its style, and is transparent while unchecked. */
      input[type='checkbox'] + div {
        border-radius: inherit;
      }
      input[type='checkbox']:not(:checked) + div {
        background-color: transparent;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
