<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Riffle</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        background: #14110f;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      #root > p {
        margin: auto;
        color: #ada296;
        font: 15px Inter-Regular;
      }
      /* ui-lib's Drawer measures its buttons by the position of this empty
         view, but react-native-web calls onLayout only when a size changes. */
      div:has(> [data-testid^='swipe-']) + div:empty {
        height: 1vw;
      }
    </style>
    <script src="/vendor/tesseract.js/dist/tesseract.min.js"></script>
    <script src="/vendor/zxing-wasm/dist/iife/reader/index.js"></script>
    <script>
      window.sqliteReady =
        import('/vendor/@sqlite.org/sqlite-wasm/dist/index.mjs').then(module =>
          module.default(),
        );
    </script>
  </head>
  <body>
    <div id="root"><p>Bundling. The first time takes a minute or two.</p></div>
    <script src="/preview.js" defer></script>
  </body>
</html>
