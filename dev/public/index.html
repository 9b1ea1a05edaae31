<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        background: #050816;
        color-scheme: dark;
      }
      #root {
        display: flex;
        flex: 1;
        height: 100%;
      }
      /* The rules below give the preview a phone's defaults. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
