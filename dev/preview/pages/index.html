<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Riffle preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: flex-start;
        gap: 32px;
        margin: 0;
        padding: 16px;
        background: #2e2823;
        color: #f6efe6;
        font: 13px/18px Inter-Regular;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 8px solid #000;
        border-radius: 48px;
      }
      aside {
        width: 400px;
        max-height: calc(100vh - 32px);
        overflow-y: auto;
      }
      h1 {
        margin: 8px 0;
        font: 26px/31px BricolageGrotesque-Bold;
      }
      fieldset {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        gap: 8px;
        min-width: 0;
        margin: 12px 0;
        padding: 12px;
        border: 1px solid #52483f;
        border-radius: 12px;
      }
      legend {
        padding: 0 6px;
        font-family: Inter-SemiBold;
      }
      p {
        width: 100%;
        margin: 0;
        color: #c4baae;
      }
      button,
      select {
        max-width: 100%;
        padding: 8px 12px;
        border: 0;
        border-radius: 999px;
        background: #f6efe6;
        color: #14110f;
        font: 13px Inter-SemiBold;
        cursor: pointer;
      }
      button:disabled {
        opacity: 0.5;
      }
    </style>
  </head>
  <body>
    <iframe title="Phone" src="/phone" allow="camera; autoplay"></iframe>
    <aside>
      <h1>Riffle preview</h1>
      <div id="controls"></div>
    </aside>
  </body>
</html>
